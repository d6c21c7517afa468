import { StyleSheet } from "react-native";
import AppText from "../../components/common/AppText";
import Screen from "../../components/common/Screen";
import ScrollBody from "../../components/common/ScrollBody";
import AboutSection from "../../components/Settings/AboutSection";
import CalendarSection from "../../components/Settings/CalendarSection";
import ChildrenSection from "../../components/Settings/ChildrenSection";
import DataSection from "../../components/Settings/DataSection";
import ReminderNotice from "../../components/Settings/ReminderNotice";
import ReminderSection from "../../components/Settings/ReminderSection";
import { SPACING } from "../../constants/theme";

export default function SettingsScreen() {
  return (
    <Screen>
      <AppText role="heading" size="title" isBold style={styles.title}>
        設定
      </AppText>
      <ScrollBody>
        <ChildrenSection />
        <ReminderNotice />
        <ReminderSection />
        <CalendarSection />
        <DataSection />
        <AboutSection />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md, paddingBottom: SPACING.sm }
});
