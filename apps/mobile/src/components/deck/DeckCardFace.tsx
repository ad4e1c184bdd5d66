import { getPaletteMood, type UnsealedVerse } from "@lampway/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { formatRelativeDate } from "../../formatting/dates";
import { appendMood } from "../../formatting/labels";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useTodayDate } from "../../hooks/useToday";
import { useVerseLibrary } from "../../hooks/useVerses";
import { FIXED_SHAPE_MAX_FONT_SCALE, spacing } from "../../theme";
import { Landscape } from "../artwork/Landscape";
import { SkyScrollView } from "../artwork/SkyScrollView";
import { Text } from "../ui";
import { VerseDisplay } from "../verse/VerseDisplay";

/** A longer verse needs the room that the path would take. */
const MAX_CHARACTERS_WITH_PATH = 100;

export function DeckCardFace({ unsealedVerse, isTop }: { unsealedVerse: UnsealedVerse; isTop: boolean }): ReactNode {
  const { verseId, date, mood } = unsealedVerse;
  const verse = useVerseLibrary().getVerse(verseId);
  const todayDate = useTodayDate();
  const { isShort } = useScreenSize();
  const hasPath = verse.text.length <= MAX_CHARACTERS_WITH_PATH;

  return (
    <Landscape
      palette={getPaletteMood(verse, mood)}
      scale={isShort ? 0.3 : 0.8}
      hasPath={hasPath}
      groundClearance={hasPath ? 170 : 44}
      style={styles.face}
    >
      <Text
        variant="label"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        style={{ marginTop: isShort ? spacing.sm : spacing.gutter, marginBottom: isShort ? 0 : spacing.sm }}
      >
        {appendMood(formatRelativeDate(date, todayDate), mood)}
      </Text>
      <SkyScrollView isFocusable={isTop}>
        <VerseDisplay verse={verse} testID={isTop ? "verse-text" : "covered-verse"} />
      </SkyScrollView>
    </Landscape>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1 },
});
