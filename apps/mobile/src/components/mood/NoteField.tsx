import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { getNoteLength, MAX_NOTE_LENGTH, truncateNote } from "@lampway/core";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { getMaxFontScale, sizes, spacing, textStyles, useColors } from "../../theme";
import { Card, Text } from "../ui";

interface NoteFieldProps {
  value: string;
  onChange(note: string): void;
}

export function NoteField({ value, onChange }: NoteFieldProps): ReactNode {
  const colors = useColors();
  const noteLength = getNoteLength(value);
  const isFull = noteLength >= MAX_NOTE_LENGTH;

  function changeNote(text: string): void {
    // Truncating would drop the end of a full note when the user types in its middle.
    if (isFull && getNoteLength(text) > MAX_NOTE_LENGTH) return;
    onChange(truncateNote(text));
  }

  return (
    <Card style={styles.field}>
      <BottomSheetTextInput
        aria-label="Note"
        placeholder="Add a note, if you like"
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={getMaxFontScale("body")}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        value={value}
        onChangeText={changeNote}
        style={[textStyles.body, styles.input, { color: colors.text }]}
      />
      <View style={styles.footer}>
        <Text variant="small" color="textSecondary">
          Stays on this phone
        </Text>
        <Text variant={isFull ? "smallStrong" : "small"} color={isFull ? "accentText" : "textSecondary"}>
          {noteLength}/{MAX_NOTE_LENGTH}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingVertical: spacing.gap },
  input: { minHeight: sizes.touchTarget, padding: 0, textAlignVertical: "top", outlineWidth: 0, outlineStyle: "solid" },
  footer: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
