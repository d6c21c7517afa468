import { StyleSheet, View } from "react-native";

export default function ChipLine(viewProps) {
  return <View style={styles.line} {...viewProps} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 }
});
