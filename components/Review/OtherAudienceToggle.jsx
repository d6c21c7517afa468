import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { StyleSheet } from "react-native";
import Card from "../common/Card";
import Row from "../common/Row";

export default function OtherAudienceToggle({ count, isOpen, onToggle }) {
  return (
    <Card style={styles.card}>
      <Row
        label={`ほかの学年・クラスの予定 ${count}件`}
        aria-expanded={isOpen}
        trailingIcon={isOpen ? ChevronUp : ChevronDown}
        onPress={onToggle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 }
});
