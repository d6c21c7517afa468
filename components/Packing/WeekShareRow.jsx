import Share from "lucide-react-native/icons/share";
import { useWeekShare } from "../../hooks/usePackingShare";
import Row from "../common/Row";

export default function WeekShareRow() {
  const shareWeek = useWeekShare();
  return (
    <Row icon={Share} label="1週間の予定を家族に送る" trailingIcon={null} onPress={shareWeek} />
  );
}
