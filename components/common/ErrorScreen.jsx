import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import Button from "./Button";
import MascotMessage from "./MascotMessage";
import Screen from "./Screen";

export default function ErrorScreen({ title, detail, onRetry }) {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <MascotMessage expression="puzzled" title={title} detail={detail}>
          <Button label="再試行" onPress={onRetry} />
        </MascotMessage>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.xl }
});
