import { formatReference, type Verse } from "@lampway/core";
import type { ReactNode, Ref } from "react";
import { PixelRatio, StyleSheet, Text, View } from "react-native";

import { getFittingFontSize } from "../../formatting/scriptureLayout";
import { fontFamilies, landscapeColors, radii, VERSE_FONT_RANGE, type PaletteName } from "../../theme";
import { LandscapeImage } from "../artwork/LandscapeImage";

export const SHARE_CARD_PIXELS = { width: 1080, height: 1350 };

/** Points per image pixel. The card is laid out at its true pixel size, so that the capture is not upscaled. */
const PIXEL = 1 / PixelRatio.get();
const CARD_WIDTH = SHARE_CARD_PIXELS.width * PIXEL;
const CARD_HEIGHT = SHARE_CARD_PIXELS.height * PIXEL;

/** In pixels. The box ends above the horizon's glow. */
const VERSE_BOX = { width: 860, height: 620 };
const FONT_RANGE = { ...VERSE_FONT_RANGE, maxFontSize: 88 };

interface ShareCardProps {
  verse: Verse;
  palette: PaletteName;
  previewWidth: number;
  /** Refers to the card at its full size. */
  ref: Ref<View>;
}

export function ShareCard({ verse, palette, previewWidth, ref }: ShareCardProps): ReactNode {
  const previewScale = previewWidth / CARD_WIDTH;
  const fontSize = getFittingFontSize(verse.text, VERSE_BOX, FONT_RANGE) * PIXEL;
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
            <Text
              allowFontScaling={false}
              style={[styles.verse, { fontSize, lineHeight: fontSize * FONT_RANGE.lineHeightRatio }]}
            >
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
  sky: {
    alignSelf: "center",
    width: VERSE_BOX.width * PIXEL,
    height: 780 * PIXEL,
    justifyContent: "center",
    gap: 44 * PIXEL,
  },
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
