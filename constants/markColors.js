// Review draws these on the photographed page, which is white in both themes.
export const MARK_COLORS = {
  chosenDot: "#62AE74",
  chosenFill: "rgba(98, 174, 116, 0.28)",
  unchosenDot: "#E9BC55",
  unchosenFill: "rgba(233, 188, 85, 0.38)",
  unchosenOutline: "#A87A12",
  foldedFill: "rgba(122, 99, 85, 0.14)",
  selectedFill: "rgba(229, 127, 154, 0.18)",
  selectedOutline: "#B04F5C"
};
