import MascotMessage from "../common/MascotMessage";

export default function NoMatchMessage() {
  return (
    <MascotMessage
      isCompact
      expression="puzzled"
      title="見つかりませんでした"
      detail="短い言葉や、別の言葉でお試しください。"
    />
  );
}
