import { Pressable, StyleSheet } from "react-native";

export default function Touchable({
  label,
  role = "button",
  isDisabled,
  isPressed = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        (pressed || isPressed) && styles.pressed,
        isDisabled && styles.disabled
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 }
});
