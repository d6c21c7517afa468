import { StyleSheet } from "react-native";
import { MARK_COLORS } from "../../constants/markColors";

// A dashed outline also tells the dates that are not chosen from the rest without colour.
export const MARK_STYLES = StyleSheet.create({
  chosen: { borderRadius: 2, backgroundColor: MARK_COLORS.chosenFill },
  unchosen: {
    borderWidth: 1,
    borderRadius: 2,
    borderStyle: "dashed",
    borderColor: MARK_COLORS.unchosenOutline,
    backgroundColor: MARK_COLORS.unchosenFill
  },
  folded: { borderRadius: 2, backgroundColor: MARK_COLORS.foldedFill },
  source: { borderRadius: 2, backgroundColor: MARK_COLORS.selectedFill },
  selected: {
    borderRadius: 2,
    outlineWidth: 1.5,
    outlineStyle: "solid",
    outlineColor: MARK_COLORS.selectedOutline,
    backgroundColor: MARK_COLORS.selectedFill
  }
});
