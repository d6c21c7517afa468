import Footprints from "lucide-react-native/icons/footprints";
import Row from "../common/Row";
import TimeButtons from "./TimeButtons";

const FIELDS = [{ name: "dismissalTime", label: "下校時刻", placeholder: "時刻を選ぶ" }];

export default function DismissalRow({ form, onChange }) {
  return (
    <Row icon={Footprints} label="下校・お迎え">
      <TimeButtons fields={FIELDS} defaultTime="13:00" form={form} onChange={onChange} />
    </Row>
  );
}
