import AlarmClock from "lucide-react-native/icons/alarm-clock";
import Check from "lucide-react-native/icons/check";
import Umbrella from "lucide-react-native/icons/umbrella";
import { useClock } from "../../contexts/ClockContext";
import { formatKindLabel } from "../../utils/eventKinds";
import Tag from "../common/Tag";

function getAppearance({ kind, date, isSubmitted }, today) {
  if (kind === "rainDate") return { icon: Umbrella, tone: "info" };
  if (isSubmitted) return { icon: Check, tone: "success" };
  return { icon: AlarmClock, tone: date && date < today ? "danger" : "warning" };
}

export default function KindTag({ event }) {
  const { today } = useClock();
  if (event.kind === "event") return null;
  return <Tag label={formatKindLabel(event, today)} {...getAppearance(event, today)} />;
}
