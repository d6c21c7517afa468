import Trash from "lucide-react-native/icons/trash";
import { COLORS } from "../../constants/colors";
import IconButton from "./IconButton";

export default function TrashButton({ label, onPress }) {
  return <IconButton icon={Trash} label={label} color={COLORS.primary} onPress={onPress} />;
}
