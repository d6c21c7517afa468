import { returnToTab } from "../../hooks/navigation";
import Button from "./Button";
import MascotMessage from "./MascotMessage";

export default function NotFoundMessage({ title, detail }) {
  return (
    <MascotMessage expression="puzzled" title={title} detail={detail}>
      <Button label="予定の一覧へ" onPress={() => returnToTab("/")} />
    </MascotMessage>
  );
}
