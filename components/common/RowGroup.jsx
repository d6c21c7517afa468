import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../contexts/ThemeContext";

/** Stacks its children with a divider between them. */
export default function RowGroup({ children }) {
  const { colors } = useTheme();
  return Children.toArray(children).map((row, index) => (
    <View key={row.key} style={index > 0 && [styles.divided, { borderTopColor: colors.divider }]}>
      {row}
    </View>
  ));
}

const styles = StyleSheet.create({
  divided: { borderTopWidth: StyleSheet.hairlineWidth }
});
