import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import IconButton from "../common/IconButton";
import TextField from "../common/TextField";

export default function SearchField({ text, onChange, style, ...inputProps }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.box, { borderColor: colors.divider, backgroundColor: colors.surface }, style]}
    >
      <Search size={18} color={colors.secondaryText} />
      <TextField
        isLabelHidden
        returnKeyType="search"
        value={text}
        onChangeText={onChange}
        style={styles.field}
        {...inputProps}
      />
      {text !== "" && (
        <IconButton
          icon={X}
          size={17}
          label="入力を消す"
          color={colors.secondaryText}
          onPress={() => onChange("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.pill
  },
  field: { flex: 1 }
});
