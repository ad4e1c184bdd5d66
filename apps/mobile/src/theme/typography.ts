import type { TextStyle } from "react-native";

/** Each name is also the base name of its file in assets/fonts. */
export const fontFamilies = {
  display: "PlusJakartaSans-Bold",
  scripture: "Newsreader-Regular",
  regular: "Inter-Regular",
  semibold: "Inter-SemiBold",
} as const;

export const textStyles = {
  count: {
    fontFamily: fontFamilies.display,
    fontVariant: ["tabular-nums"],
    fontSize: 46,
    lineHeight: 52,
    letterSpacing: -1.5,
  },
  title: { fontFamily: fontFamilies.display, fontSize: 28, lineHeight: 34, letterSpacing: -0.2 },
  heading: { fontFamily: fontFamilies.display, fontSize: 20, lineHeight: 26 },
  verse: { fontFamily: fontFamilies.scripture, fontSize: 18, lineHeight: 25 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Replaces the largest sizes on a narrow phone. */
export const narrowTextStyles: Partial<Record<TextVariant, TextStyle>> = {
  count: { fontSize: 38, lineHeight: 44, letterSpacing: -1 },
  title: { fontSize: 22, lineHeight: 28 },
  heading: { fontSize: 18, lineHeight: 24 },
};

/** For a verse that is the subject of a screen or a card. */
export const VERSE_FONT_RANGE = { minFontSize: 15, maxFontSize: 30, lineHeightRatio: 1.3 };

/** For text inside a shape that cannot grow, such as a ring or a tab. */
export const FIXED_SHAPE_MAX_FONT_SCALE = 1.2;

/** Text doubles with the system setting. Figures and titles start large, so they grow less. */
export function getMaxFontScale(variant: TextVariant): number {
  if (variant === "count") return 1;
  if (variant === "caption") return FIXED_SHAPE_MAX_FONT_SCALE;
  return variant === "title" || variant === "heading" ? 1.5 : 2;
}
