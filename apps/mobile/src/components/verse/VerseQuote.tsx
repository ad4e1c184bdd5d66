import { formatReference } from "@lampway/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useVerseLibrary } from "../../hooks/useVerses";
import { spacing } from "../../theme";
import { Text } from "../ui";

/** A verse as an item of a list. */
export function VerseQuote({ verseId, numberOfLines }: { verseId: string; numberOfLines?: number }): ReactNode {
  const verse = useVerseLibrary().getVerse(verseId);
  return (
    <View style={styles.quote}>
      <Text variant="label" color="accentText">
        {formatReference(verse)}
      </Text>
      <Text variant="verse" numberOfLines={numberOfLines}>
        {verse.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { gap: spacing.xs },
});
