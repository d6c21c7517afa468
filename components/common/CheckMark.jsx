import Check from "lucide-react-native/icons/check";
import { COLORS } from "../../constants/colors";
import StatusCircle from "./StatusCircle";

export default function CheckMark({ isChecked }) {
  return (
    <StatusCircle isFilled={isChecked}>
      {isChecked && <Check size={15} strokeWidth={3} color={COLORS.onPrimary} />}
    </StatusCircle>
  );
}
