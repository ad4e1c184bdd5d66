import { formatReference, type Verse } from "@lampway/core";
import { use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getFittingFontSize } from "../../formatting/scriptureLayout";
import { textStyles, VERSE_FONT_RANGE } from "../../theme";
import { SkySizeContext } from "../artwork/SkyScrollView";
import { Text } from "../ui";

const REFERENCE_GAP = 14;

interface VerseDisplayProps {
  verse: Verse;
  /** The part of the sky's height that other content takes. */
  reservedHeight?: number;
  testID?: string;
}

/** A verse in a landscape's sky, as large as fits. A larger system font size scales it further, and the sky scrolls. */
export function VerseDisplay({ verse, reservedHeight = 0, testID = "verse-text" }: VerseDisplayProps): ReactNode {
  const sky = use(SkySizeContext);
  const height = sky.height - reservedHeight - REFERENCE_GAP - textStyles.smallStrong.lineHeight;
  const fontSize = getFittingFontSize(verse.text, { width: sky.width, height }, VERSE_FONT_RANGE);

  return (
    <View style={styles.container}>
      <Text
        testID={testID}
        variant="verse"
        align="center"
        style={{ fontSize, lineHeight: fontSize * VERSE_FONT_RANGE.lineHeightRatio }}
      >
        {verse.text}
      </Text>
      <Text variant="smallStrong" color="accentText" align="center" style={styles.reference}>
        {formatReference(verse)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "stretch", gap: REFERENCE_GAP },
  reference: { letterSpacing: 0.9, textTransform: "uppercase" },
});
