import { StyleSheet, View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { useTheme } from "../../contexts/ThemeContext";
import Row from "./Row";

export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  const { colors } = useTheme();
  const trackColor = isOn ? colors.primary : colors.outline;
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      trailingIcon={null}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    >
      <View style={[styles.track, isOn && styles.activeTrack, { backgroundColor: trackColor }]}>
        <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill },
  activeTrack: { alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill }
});
