import { router } from "expo-router";
import ChildEditor from "../../components/Child/ChildEditor";

export default function FirstChildScreen() {
  return <ChildEditor onDone={() => router.replace("/notifications")} />;
}
