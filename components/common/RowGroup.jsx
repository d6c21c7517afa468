import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { COLORS } from "../../constants/colors";

/** Stacks its children with a divider between them. */
export default function RowGroup({ children }) {
  return Children.toArray(children).map((row, index) => (
    <View key={row.key} style={index > 0 && styles.divided}>
      {row}
    </View>
  ));
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: COLORS.divider }
});
