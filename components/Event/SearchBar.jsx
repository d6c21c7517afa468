import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADIUS, SPACING } from "../../constants/theme";
import { goBack } from "../../hooks/navigation";
import BrandHeader from "../common/BrandHeader";
import IconButton from "../common/IconButton";
import TextField from "../common/TextField";

export default function SearchBar({ text, onChange }) {
  return (
    <BrandHeader>
      <IconButton icon={ChevronLeft} label="戻る" onPress={goBack} style={styles.back} />
      <View style={styles.box}>
        <Search size={18} color={COLORS.secondaryText} />
        <TextField
          label="検索する言葉"
          isLabelHidden
          placeholder="遠足、水筒など"
          returnKeyType="search"
          autoFocus
          value={text}
          onChangeText={onChange}
          style={styles.field}
        />
        {text !== "" && (
          <IconButton
            icon={X}
            size={17}
            label="入力を消す"
            color={COLORS.secondaryText}
            onPress={() => onChange("")}
          />
        )}
      </View>
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  back: { marginHorizontal: -SPACING.sm },
  box: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.pill,
    backgroundColor: COLORS.surface
  },
  field: { flex: 1 }
});
