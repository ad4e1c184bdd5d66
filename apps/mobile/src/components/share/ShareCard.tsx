import { formatReference, type Verse } from "@lampway/core";
import type { ReactNode, Ref } from "react";
import { PixelRatio, StyleSheet, Text, View } from "react-native";

import { fontFamilies, landscapeColors, radii, type PaletteName } from "../../theme";
import { LandscapeImage } from "../artwork/LandscapeImage";

export const SHARE_CARD_PIXELS = { width: 1080, height: 1350 };

/** Points per image pixel. The card is laid out at its true pixel size, so that the capture is not upscaled. */
const PIXEL = 1 / PixelRatio.get();
const CARD_WIDTH = SHARE_CARD_PIXELS.width * PIXEL;
const CARD_HEIGHT = SHARE_CARD_PIXELS.height * PIXEL;

/** The text's area grows with its length times the square of its size, and must stay above the horizon's glow. */
function getFontSizePixels(characterCount: number): number {
  return Math.min(88, Math.floor(940 / Math.sqrt(characterCount)));
}

interface ShareCardProps {
  verse: Verse;
  palette: PaletteName;
  previewWidth: number;
  /** Refers to the card at its full size. */
  ref: Ref<View>;
}

export function ShareCard({ verse, palette, previewWidth, ref }: ShareCardProps): ReactNode {
  const previewScale = previewWidth / CARD_WIDTH;
  const fontSize = getFontSizePixels(verse.text.length) * PIXEL;
  const reference = formatReference(verse);

  return (
    <View
      accessible
      role="img"
      aria-label={`Image card of ${reference}`}
      style={[styles.preview, { width: previewWidth, height: CARD_HEIGHT * previewScale }]}
    >
      <View style={[styles.scaledContent, { transform: [{ scale: previewScale }] }]}>
        <View ref={ref} collapsable={false} style={styles.card}>
          <LandscapeImage
            palette={palette}
            width={CARD_WIDTH}
            height={CARD_HEIGHT}
            horizonY={1060 * PIXEL}
            scale={2.3 * PIXEL}
            sunRadius={72 * PIXEL}
            hasPath={false}
          />
          <View style={styles.sky}>
            <Text allowFontScaling={false} style={[styles.verse, { fontSize, lineHeight: fontSize * 1.3 }]}>
              {verse.text}
            </Text>
            <Text allowFontScaling={false} style={styles.reference}>
              {reference}
            </Text>
          </View>
          <Text allowFontScaling={false} style={styles.brand}>
            Lampway
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { alignSelf: "center", overflow: "hidden", borderRadius: radii.card },
  scaledContent: { position: "absolute", transformOrigin: "top left" },
  card: { width: CARD_WIDTH, height: CARD_HEIGHT, justifyContent: "space-between", padding: 64 * PIXEL },
  sky: { height: 760 * PIXEL, justifyContent: "center", gap: 44 * PIXEL, paddingHorizontal: 32 * PIXEL },
  verse: { fontFamily: fontFamilies.scripture, color: landscapeColors.text, textAlign: "center" },
  reference: {
    fontFamily: fontFamilies.semibold,
    fontSize: 34 * PIXEL,
    letterSpacing: 2 * PIXEL,
    color: landscapeColors.accentText,
    textAlign: "center",
    textTransform: "uppercase",
  },
  brand: {
    fontFamily: fontFamilies.display,
    fontSize: 36 * PIXEL,
    color: landscapeColors.textSecondary,
    textAlign: "center",
  },
});
