import { formatReference, getPaletteMood, type KeptVerse } from "@lampway/core";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { formatRelativeDate } from "../../formatting/dates";
import { appendMood } from "../../formatting/labels";
import { useTodayDate } from "../../hooks/useToday";
import { useVerseLibrary } from "../../hooks/useVerses";
import { sizes, spacing } from "../../theme";
import { ThumbnailHeading } from "../artwork/ThumbnailHeading";
import { ChevronRightIcon, Icon, PressableCard, Text } from "../ui";

export const KeptRow = memo(function KeptRow({ keptVerse }: { keptVerse: KeptVerse }): ReactNode {
  const { verseId, date, mood } = keptVerse;
  const verse = useVerseLibrary().getVerse(verseId);
  const todayDate = useTodayDate();

  return (
    <PressableCard testID="kept-row" onPress={() => router.navigate(`/kept/${verseId}`)} style={styles.row}>
      <ThumbnailHeading
        palette={getPaletteMood(verse, mood)}
        title={formatReference(verse)}
        subtitle={appendMood(formatRelativeDate(date, todayDate), mood)}
        trailing={<Icon glyph={ChevronRightIcon} color="textSecondary" size={sizes.smallIcon} />}
      />
      <Text variant="verse" numberOfLines={3}>
        {verse.text}
      </Text>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  row: { gap: spacing.sm, marginHorizontal: spacing.gutter, marginBottom: spacing.gap },
});
