import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE } from "../../constants/theme";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

/** A text button inside a packing card. */
export default function CardLink({ icon: Icon, label, color, onPress }) {
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <Icon size={16} color={color} style={styles.icon} />
      <AppText size="caption" isBold color={color} style={styles.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6
  },
  icon: { flexShrink: 0 },
  text: { flexShrink: 1 }
});
