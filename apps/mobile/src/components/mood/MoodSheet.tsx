import { useState, type ReactNode } from "react";
import { Keyboard } from "react-native";

import { appendMood } from "../../formatting/labels";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useIsKeyboardVisible } from "../../hooks/useIsKeyboardVisible";
import { useNextMilestone, useToday, useYesterdayMood } from "../../hooks/useToday";
import { useRuntime } from "../../providers/RuntimeProvider";
import { Button, RotateCcwIcon, Sheet } from "../ui";
import { MoodPicker } from "./MoodPicker";
import { NoteField } from "./NoteField";

export function MoodSheet(): ReactNode {
  const { today } = useRuntime();
  const closeScreen = useCloseScreen();
  const saved = useToday((day) => ({ mood: day.mood, note: day.moodNote ?? "" }));
  const yesterdayMood = useYesterdayMood();
  const hasSealedVerse = useNextMilestone() !== undefined;
  // The moods make way for the keyboard, so that the note and its button stay above it on a small phone.
  const isKeyboardVisible = useIsKeyboardVisible();
  const [mood, setMood] = useState(saved.mood);
  const [note, setNote] = useState(saved.note);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasUnsavedNote = note.trim() !== "" && note.trim() !== saved.note;

  function saveCheckIn(): void {
    if (mood === null) return;
    void today.saveMood({ mood, note });
    closeScreen();
  }

  if (isConfirmingDiscard) {
    return (
      <Sheet
        title="Discard your note?"
        subtitle="It hasn’t been saved yet."
        canSwipeDown={false}
        onClose={() => setIsConfirmingDiscard(false)}
      >
        <Button label="Keep writing" onPress={() => setIsConfirmingDiscard(false)} />
        <Button label="Discard" variant="secondary" onPress={closeScreen} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="How is your heart?"
      subtitle={
        hasSealedVerse
          ? "Today’s sealed verses will meet you there."
          : "We’ll look among your unsealed verses for one that fits."
      }
      canSwipeDown={!hasUnsavedNote}
      onClose={hasUnsavedNote ? () => setIsConfirmingDiscard(true) : closeScreen}
    >
      {!isKeyboardVisible && saved.mood === null && yesterdayMood !== null && (
        <Button
          variant="secondary"
          icon={RotateCcwIcon}
          label={appendMood("Same as yesterday", yesterdayMood)}
          onPress={() => setMood(yesterdayMood)}
        />
      )}
      {!isKeyboardVisible && <MoodPicker value={mood} onChange={setMood} />}
      <NoteField value={note} onChange={setNote} />
      {isKeyboardVisible && mood === null ? (
        <Button label="Choose a mood" onPress={Keyboard.dismiss} />
      ) : (
        <Button label="Save" disabled={mood === null} onPress={saveCheckIn} />
      )}
    </Sheet>
  );
}
