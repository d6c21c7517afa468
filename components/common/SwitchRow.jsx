import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";
import { RADIUS } from "../../constants/theme";
import Row from "./Row";

export default function SwitchRow({ isOn, onChange, ...rowProps }) {
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      trailingIcon={null}
      onPress={() => onChange(!isOn)}
      {...rowProps}
    >
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <View style={styles.thumb} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: RADIUS.pill, backgroundColor: COLORS.outline },
  activeTrack: { alignItems: "flex-end", backgroundColor: COLORS.primary },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: COLORS.surface }
});
