import { StyleSheet } from "react-native";
import { COLORS } from "../../constants/colors";
import { MIN_TOUCH_SIZE, RADIUS } from "../../constants/theme";
import Touchable from "./Touchable";

export default function IconButton({
  icon: Icon,
  color = COLORS.text,
  size = 22,
  backgroundColor,
  style,
  ...touchableProps
}) {
  return (
    <Touchable style={[styles.button, { backgroundColor }, style]} {...touchableProps}>
      <Icon size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill
  }
});
