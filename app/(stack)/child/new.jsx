import ChildEditor from "../../../components/Child/ChildEditor";
import { goBack } from "../../../hooks/navigation";

export default function NewChildScreen() {
  return <ChildEditor onDone={goBack} />;
}
