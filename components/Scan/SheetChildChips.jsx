import { useChildren } from "../../contexts/ChildrenContext";
import { useTheme } from "../../contexts/ThemeContext";
import ChildChips from "../Child/ChildChips";
import AppText from "../common/AppText";

export default function SheetChildChips({ value, onChange }) {
  const { colors } = useTheme();
  if (useChildren().length === 0) return null;
  return (
    <ChildChips label="だれのおたよりか" value={value} onChange={onChange}>
      <AppText size="caption" color={colors.secondaryText}>
        だれの？
      </AppText>
    </ChildChips>
  );
}
