import TagIcon from "lucide-react-native/icons/tag";
import { KIND_OPTIONS } from "../../utils/eventKinds";
import Row from "../common/Row";
import SegmentedControl from "../common/SegmentedControl";

export default function KindRow({ form, onChange }) {
  return (
    <Row icon={TagIcon} label="種類">
      <SegmentedControl
        label="種類"
        options={KIND_OPTIONS}
        value={form.kind}
        onChange={(kind) => onChange({ kind })}
      />
    </Row>
  );
}
