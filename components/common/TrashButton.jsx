import Trash from "lucide-react-native/icons/trash";
import { useTheme } from "../../contexts/ThemeContext";
import IconButton from "./IconButton";

export default function TrashButton({ label, onPress }) {
  const { colors } = useTheme();
  return <IconButton icon={Trash} label={label} color={colors.primary} onPress={onPress} />;
}
