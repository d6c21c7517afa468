import { StyleSheet, View } from "react-native";
import { splitGraphemes } from "unicode-segmenter/grapheme";
import { RADIUS } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import AppText from "../common/AppText";

// Outside the component, where React Compiler would memoise the iterator and reuse it exhausted.
function getInitial(name) {
  const [initial = "？"] = splitGraphemes(name.trim());
  return initial;
}

export default function ChildAvatar({ name, color, isLarge = false }) {
  const { getChildColor } = useTheme();
  const { tint, text } = getChildColor(color);
  const size = isLarge ? 60 : 36;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: tint }]}>
      <AppText size={isLarge ? "title" : "body"} isBold color={text} maxFontSizeMultiplier={1}>
        {getInitial(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill }
});
