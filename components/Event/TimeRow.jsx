import Clock from "lucide-react-native/icons/clock";
import FieldError from "../common/FieldError";
import Row from "../common/Row";
import TimeButtons from "./TimeButtons";

const FIELDS = [
  { name: "startTime", label: "開始時刻", placeholder: "開始" },
  { name: "endTime", label: "終了時刻", placeholder: "終了" }
];

export default function TimeRow({ form, error, onChange }) {
  return (
    <>
      <Row icon={Clock} label="時間">
        <TimeButtons
          fields={FIELDS}
          defaultTime={form.startTime ?? "09:00"}
          form={form}
          onChange={onChange}
        />
      </Row>
      <FieldError message={error} />
    </>
  );
}
