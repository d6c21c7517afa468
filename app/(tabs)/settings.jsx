import { router } from "expo-router";
import FileText from "lucide-react-native/icons/file-text";
import Info from "lucide-react-native/icons/info";
import { StyleSheet } from "react-native";
import AppText from "../../components/common/AppText";
import Row from "../../components/common/Row";
import Screen from "../../components/common/Screen";
import ScrollBody from "../../components/common/ScrollBody";
import Section from "../../components/common/Section";
import CalendarSection from "../../components/Settings/CalendarSection";
import ChildrenSection from "../../components/Settings/ChildrenSection";
import DataSection from "../../components/Settings/DataSection";
import ReminderNotice from "../../components/Settings/ReminderNotice";
import ReminderSection from "../../components/Settings/ReminderSection";
import { SPACING } from "../../constants/theme";
import { useServices } from "../../contexts/ServicesContext";

export default function SettingsScreen() {
  const { system } = useServices();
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
        <Section title="このアプリについて">
          <Row icon={Info} label="バージョン" value={system.appVersion} />
          <Row icon={FileText} label="ライセンス" onPress={() => router.navigate("/licenses")} />
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md, paddingBottom: SPACING.sm }
});
