import { StyleSheet } from "react-native";
import { useChild } from "../../contexts/ChildrenContext";
import { useTheme } from "../../contexts/ThemeContext";
import Tag from "../common/Tag";

export default function ChildTag({ childId, shouldShowNone = false }) {
  const { getChildColor } = useTheme();
  const child = useChild(childId);
  if (!child) return shouldShowNone ? <Tag label="未設定" /> : null;
  return <Tag label={child.name} palette={getChildColor(child.color)} style={styles.tag} />;
}

const styles = StyleSheet.create({
  tag: { maxWidth: 120, flexShrink: 0 }
});
