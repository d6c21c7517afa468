import { Tabs } from "expo-router/js-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Camera from "lucide-react-native/icons/camera";
import Settings from "lucide-react-native/icons/settings";
import TabBar from "../../components/common/TabBar";
import IncomingShareListener from "../../components/Scan/IncomingShareListener";
import { useReminderLifecycle } from "../../hooks/useReminderLifecycle";

const TABS = [
  { name: "index", label: "予定", icon: CalendarDays },
  { name: "scan", label: "撮影", icon: Camera },
  { name: "settings", label: "設定", icon: Settings }
];

export default function TabsLayout() {
  useReminderLifecycle();
  return (
    <>
      <IncomingShareListener />
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar tabs={TABS} {...props} />}
      >
        {TABS.map(({ name, label }) => (
          <Tabs.Screen key={name} name={name} options={{ title: label }} />
        ))}
      </Tabs>
    </>
  );
}
