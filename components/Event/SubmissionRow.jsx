import Send from "lucide-react-native/icons/send";
import { setDeadlineSubmitted } from "../../actions/events";
import { useClock } from "../../contexts/ClockContext";
import { useServices } from "../../contexts/ServicesContext";
import { useTask } from "../../hooks/useTask";
import { formatKindLabel } from "../../utils/eventKinds";
import CheckMark from "../common/CheckMark";
import Row from "../common/Row";

/** Like a packed item, a submitted deadline is stored at once, without Save. */
export default function SubmissionRow({ event }) {
  const services = useServices();
  const { today } = useClock();
  const [toggleSubmitted] = useTask(() => {
    services.haptics.tap();
    return setDeadlineSubmitted(services, event.id, !event.isSubmitted);
  }, "保存できませんでした");

  return (
    <Row
      role="checkbox"
      aria-checked={event.isSubmitted}
      icon={Send}
      label="提出した"
      detail={formatKindLabel(event, today)}
      trailingIcon={null}
      onPress={toggleSubmitted}
    >
      <CheckMark isChecked={event.isSubmitted} />
    </Row>
  );
}
