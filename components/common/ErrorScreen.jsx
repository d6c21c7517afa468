import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../../constants/theme";
import { ThemeProvider } from "../../contexts/ThemeContext";
import Button from "./Button";
import MascotMessage from "./MascotMessage";
import Screen from "./Screen";

/** Replaces the whole app, providers included, so it supplies its own theme. */
export default function ErrorScreen({ title, detail, onRetry }) {
  return (
    <ThemeProvider>
      <Screen>
        <ScrollView contentContainerStyle={styles.content}>
          <MascotMessage expression="puzzled" title={title} detail={detail}>
            <Button label="再試行" onPress={onRetry} />
          </MascotMessage>
        </ScrollView>
      </Screen>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.xl }
});
