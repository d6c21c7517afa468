import Check from "lucide-react-native/icons/check";
import { useTheme } from "../../contexts/ThemeContext";
import StatusCircle from "./StatusCircle";

export default function CheckMark({ isChecked }) {
  const { colors } = useTheme();
  return (
    <StatusCircle isFilled={isChecked}>
      {isChecked && <Check size={15} strokeWidth={3} color={colors.onPrimary} />}
    </StatusCircle>
  );
}
