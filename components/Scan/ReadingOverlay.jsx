import Spinner from "react-native-loading-spinner-overlay";
import { useTheme } from "../../contexts/ThemeContext";
import ReadingScreen from "./ReadingScreen";

export default function ReadingOverlay({ reading }) {
  const { colors } = useTheme();
  // Without a fixed spinnerKey, the library remounts its children on every render.
  return (
    <Spinner visible cancelable spinnerKey="reading" overlayColor={colors.background}>
      <ReadingScreen scan={reading.scan} progress={reading.progress} onCancel={reading.cancel} />
    </Spinner>
  );
}
