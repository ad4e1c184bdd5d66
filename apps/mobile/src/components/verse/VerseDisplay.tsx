import { formatReference, type Verse } from "@lampway/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useScreenSize } from "../../hooks/useScreenSize";
import { spacing, type TextVariant } from "../../theme";
import { Text } from "../ui";

function getVerseVariant(characterCount: number, isShortScreen: boolean): TextVariant {
  if (isShortScreen) return characterCount <= 110 ? "verseSmall" : "verseInList";
  if (characterCount <= 120) return "verseLarge";
  return characterCount <= 190 ? "verseMedium" : "verseSmall";
}

/** A verse as the subject of a screen or a card. */
export function VerseDisplay({ verse, testID = "verse-text" }: { verse: Verse; testID?: string }): ReactNode {
  const { isShort } = useScreenSize();
  return (
    <View style={styles.container}>
      <Text testID={testID} variant={getVerseVariant(verse.text.length, isShort)} align="center">
        {verse.text}
      </Text>
      <Text variant="smallStrong" color="accentText" align="center" style={styles.reference}>
        {formatReference(verse)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: "stretch", gap: spacing.md },
  reference: { letterSpacing: 0.9, textTransform: "uppercase" },
});
