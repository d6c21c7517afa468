import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { SPACING } from "../../constants/theme";
import Button from "./Button";
import MascotMessage from "./MascotMessage";

/** Stands in for the data of a query that is loading or has failed. */
export default function QueryFallback({ query }) {
  if (!query.isError) return <ActivityIndicator aria-label="読み込み中" style={styles.spinner} />;
  return (
    <MascotMessage
      expression="puzzled"
      title="読み込めませんでした"
      detail="もう一度お試しください。"
    >
      <Button label="再試行" onPress={() => query.refetch()} />
    </MascotMessage>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: SPACING.xl }
});
