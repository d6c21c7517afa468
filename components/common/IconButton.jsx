import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, RADIUS } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import Touchable from "./Touchable";

export default function IconButton({
  icon: Icon,
  color,
  size = 22,
  backgroundColor,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.button, { backgroundColor }, style]} {...touchableProps}>
      <Icon size={size} color={color ?? colors.text} />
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
