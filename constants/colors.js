export const COLORS = {
  background: "#FCF9F4",
  surface: "#FFFFFF",
  mutedSurface: "#F8F3EC",
  text: "#4A382E",
  secondaryText: "#7A6355",
  primary: "#B04F5C",
  primaryText: "#A3444F",
  primaryTint: "#FBE9EB",
  primaryOutline: "#E3A6AE",
  onPrimary: "#FFFFFF",
  header: "#F0C5C9",
  mascotBackdrop: "#F8DFE2",
  track: "#F0E9E0",
  divider: "#E5DBD2",
  outline: "#9A8574",
  warning: "#7D5200",
  warningTint: "#FFF0CC",
  warningOutline: "#E9BC55",
  success: "#2C6B3A",
  successTint: "#E1F1E3",
  info: "#27608A",
  infoTint: "#DEEDF8",
  danger: "#B3261E",
  saturday: "#27608A",
  holiday: "#B04F5C",
  scrim: "rgba(42, 31, 25, 0.45)",
  overlay: "rgba(30, 22, 18, 0.72)",
  scanBand: "rgba(229, 127, 154, 0.18)",
  cameraBar: "rgba(30, 22, 18, 0.5)",
  cameraButton: "rgba(255, 255, 255, 0.22)",
  viewer: "#1E1612"
};

export const MASCOT_COLORS = {
  line: "#6F5647",
  hat: "#F7D56B",
  cheek: "#F2C4C9",
  fold: "#F6E1E3",
  sweat: "#8CC3EA"
};

/** `dot` is the value stored in Child.color. `text` has a contrast of 4.5:1 or more on `tint`. */
export const CHILD_COLORS = [
  { name: "ピンク", dot: "#E57F9A", tint: "#FBE3E8", text: "#A03A55" },
  { name: "あお", dot: "#5B9FD0", tint: "#DEEDF8", text: "#27608A" },
  { name: "みどり", dot: "#62AE74", tint: "#E1F1E3", text: "#2C6B3A" },
  { name: "オレンジ", dot: "#EE9650", tint: "#FDE9D7", text: "#924A0E" },
  { name: "むらさき", dot: "#A283D1", tint: "#EDE5F8", text: "#63449A" },
  { name: "きいろ", dot: "#E2BC36", tint: "#FBF2CB", text: "#705A00" },
  { name: "ミント", dot: "#48B5AC", tint: "#D9F2EF", text: "#196660" },
  { name: "あか", dot: "#DA5A50", tint: "#FBE2DF", text: "#A12E25" },
  { name: "こん", dot: "#5568B4", tint: "#E3E7F7", text: "#36468C" },
  { name: "ちゃいろ", dot: "#A47B5B", tint: "#F1E6DC", text: "#6C482B" }
];

export function getChildColor(dot) {
  return CHILD_COLORS.find((color) => color.dot === dot) ?? CHILD_COLORS[0];
}
