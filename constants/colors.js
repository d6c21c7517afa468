// The camera and the photo viewer are dark, and a photographed page is white, in both themes.
const MEDIA_COLORS = {
  viewer: "#1E1612",
  onViewer: "#FFFFFF",
  onViewerSecondary: "#E5DBD2",
  overlay: "rgba(30, 22, 18, 0.72)",
  cameraBar: "rgba(30, 22, 18, 0.5)",
  cameraButton: "rgba(255, 255, 255, 0.22)",
  paper: "#FFFFFF",
  scanBand: "rgba(229, 127, 154, 0.18)"
};

export const LIGHT_COLORS = {
  ...MEDIA_COLORS,
  background: "#FCF9F4",
  surface: "#FFFFFF",
  mutedSurface: "#F8F3EC",
  text: "#4A382E",
  secondaryText: "#7A6355",
  placeholder: "#857163",
  inverseSurface: "#4A382E",
  onInverseSurface: "#FFFFFF",
  primary: "#B04F5C",
  primaryText: "#A3444F",
  primaryTint: "#FBE9EB",
  primaryOutline: "#E3A6AE",
  onPrimary: "#FFFFFF",
  header: "#F0C5C9",
  headerButton: "#FBE9EB",
  mascotBackdrop: "#F8DFE2",
  mascotOutline: "#6F5647",
  track: "#F0E9E0",
  thumb: "#FFFFFF",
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
  dangerTint: "#FBE9EB",
  saturday: "#27608A",
  holiday: "#B04F5C",
  scrim: "rgba(42, 31, 25, 0.45)"
};

export const DARK_COLORS = {
  ...MEDIA_COLORS,
  background: "#1F1916",
  surface: "#2C2420",
  mutedSurface: "#3A302A",
  text: "#F3E9E0",
  secondaryText: "#C2B0A2",
  placeholder: "#A99789",
  inverseSurface: "#F3E9E0",
  onInverseSurface: "#2C2420",
  primary: "#F0A3AE",
  primaryText: "#F7B6C6",
  primaryTint: "#4A2C31",
  primaryOutline: "#96606A",
  onPrimary: "#3A1A20",
  header: "#4A2C31",
  headerButton: "#5E3A41",
  mascotBackdrop: "#4A2C31",
  mascotOutline: "#B59A88",
  track: "#372D28",
  thumb: "#5A4B41",
  divider: "#463A33",
  outline: "#9A8574",
  warning: "#F5CF7A",
  warningTint: "#463612",
  warningOutline: "#A98632",
  success: "#A5D9B0",
  successTint: "#243D2A",
  info: "#A8D2F2",
  infoTint: "#233C50",
  danger: "#FF937F",
  dangerTint: "#542A26",
  saturday: "#A8D2F2",
  holiday: "#F0A3AE",
  scrim: "rgba(0, 0, 0, 0.62)"
};

export const MASCOT_COLORS = {
  line: "#6F5647",
  paper: "#FFFFFF",
  print: "#E5DBD2",
  mouth: "#E3A6AE",
  sparkle: "#E9BC55",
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

/** The dark theme's `tint` and `text` for each `dot` of CHILD_COLORS. */
export const DARK_CHILD_SHADES = {
  "#E57F9A": { tint: "#52303A", text: "#F7B6C6" },
  "#5B9FD0": { tint: "#233C50", text: "#A8D2F2" },
  "#62AE74": { tint: "#27422E", text: "#A9DDB4" },
  "#EE9650": { tint: "#53361E", text: "#F9C496" },
  "#A283D1": { tint: "#3F3357", text: "#D2BEF2" },
  "#E2BC36": { tint: "#473D14", text: "#EFDA85" },
  "#48B5AC": { tint: "#1C423F", text: "#9BDFD8" },
  "#DA5A50": { tint: "#582B27", text: "#F9B3AC" },
  "#5568B4": { tint: "#2F365A", text: "#BBC5F4" },
  "#A47B5B": { tint: "#4A392B", text: "#E2C4AB" }
};
