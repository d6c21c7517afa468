import { CHILD_COLORS, DARK_CHILD_SHADES, DARK_COLORS, LIGHT_COLORS } from "./colors";

export const FONTS = {
  regular: "ZenMaruGothic_500Medium",
  bold: "ZenMaruGothic_700Bold",
  handwritten: "Caveat_700Bold"
};

export const TEXT_STYLES = {
  tiny: { fontSize: 11, lineHeight: 15 },
  small: { fontSize: 12, lineHeight: 18 },
  caption: { fontSize: 13, lineHeight: 19 },
  body: { fontSize: 15, lineHeight: 22 },
  heading: { fontSize: 17, lineHeight: 25 },
  title: { fontSize: 22, lineHeight: 32 }
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { field: 12, card: 20, dialog: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** Limits text in bars and grids, whose size is fixed. Other text scales to 200%. */
export const COMPACT_FONT_SCALE = 1.3;

export const MAX_FONT_SCALE = 2;

function createTheme({ isDark, colors, shadows, childColors }) {
  const tones = {
    info: { tint: colors.infoTint, text: colors.info },
    warning: { tint: colors.warningTint, text: colors.warning },
    success: { tint: colors.successTint, text: colors.success },
    danger: { tint: colors.dangerTint, text: colors.danger }
  };
  return {
    isDark,
    colors,
    shadows,
    childColors,
    getChildColor: (dot) => childColors.find((color) => color.dot === dot) ?? childColors[0],
    getToneColors: (tone) => tones[tone]
  };
}

export const LIGHT_THEME = createTheme({
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: "0 2px 10px rgba(74, 56, 46, 0.06)",
    floating: "0 6px 16px rgba(176, 79, 92, 0.35)"
  },
  childColors: CHILD_COLORS
});

export const DARK_THEME = createTheme({
  isDark: true,
  colors: DARK_COLORS,
  shadows: { card: "0 2px 10px rgba(0, 0, 0, 0.18)", floating: "0 6px 16px rgba(0, 0, 0, 0.45)" },
  childColors: CHILD_COLORS.map((color) => ({ ...color, ...DARK_CHILD_SHADES[color.dot] }))
});

/** A line of a Section or of a list of options. */
export const ROW_STYLE = {
  minHeight: 52,
  flexDirection: "row",
  alignItems: "center",
  gap: SPACING.md
};

/** Two parts at opposite ends of a line. With large text, the second moves below the first. */
export const SPLIT_LINE_STYLE = {
  flexDirection: "row",
  flexWrap: "wrap",
  alignItems: "center",
  justifyContent: "space-between",
  columnGap: SPACING.sm
};

/** Space kept between the keyboard and a focused field, for the footer that sits on the keyboard. */
export const FOOTER_CLEARANCE = 110;

export const STACK_OPTIONS = { headerShown: false };
