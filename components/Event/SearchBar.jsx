import ChevronLeft from "lucide-react-native/icons/chevron-left";
import { StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { goBack } from "../../hooks/navigation";
import BrandHeader from "../common/BrandHeader";
import IconButton from "../common/IconButton";
import SearchField from "../Library/SearchField";

export default function SearchBar({ text, onChange }) {
  return (
    <BrandHeader>
      <IconButton icon={ChevronLeft} label="戻る" onPress={goBack} style={styles.back} />
      <SearchField
        label="検索する言葉"
        placeholder="遠足、水筒など"
        autoFocus
        text={text}
        onChange={onChange}
        style={styles.field}
      />
    </BrandHeader>
  );
}

const styles = StyleSheet.create({
  back: { marginHorizontal: -SPACING.sm },
  field: { flex: 1 }
});
