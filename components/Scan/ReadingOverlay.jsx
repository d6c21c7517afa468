import Spinner from "react-native-loading-spinner-overlay";
import { COLORS } from "../../constants/colors";
import ReadingScreen from "./ReadingScreen";

export default function ReadingOverlay({ scan, onCancel }) {
  // Without a fixed spinnerKey, the library remounts its children on every render.
  return (
    <Spinner visible cancelable spinnerKey="reading" overlayColor={COLORS.background}>
      <ReadingScreen scan={scan} onCancel={onCancel} />
    </Spinner>
  );
}
