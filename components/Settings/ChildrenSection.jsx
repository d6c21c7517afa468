import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import { MAX_CHILD_COUNT } from "../../constants/limits";
import { useChildren } from "../../contexts/ChildrenContext";
import { formatGradeAndClass } from "../../utils/grades";
import ChildAvatar from "../Child/ChildAvatar";
import Row from "../common/Row";
import Section from "../common/Section";

export default function ChildrenSection() {
  const children = useChildren();
  const isFull = children.length >= MAX_CHILD_COUNT;
  return (
    <Section
      title="お子さま"
      footnote={isFull && `お子さまは${MAX_CHILD_COUNT}人まで登録できます。`}
    >
      {children.map((child) => (
        <Row
          key={child.id}
          leading={<ChildAvatar name={child.name} color={child.color} />}
          label={child.name}
          detail={formatGradeAndClass(child)}
          onPress={() => router.navigate(`/child/${child.id}`)}
        />
      ))}
      <Row
        icon={Plus}
        tone="primary"
        label="お子さまを追加"
        isDisabled={isFull}
        onPress={() => router.navigate("/child/new")}
      />
    </Section>
  );
}
