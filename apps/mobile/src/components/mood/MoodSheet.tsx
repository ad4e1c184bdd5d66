import { useState, type ReactNode } from "react";

import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useNextMilestone, useToday, useYesterdayMood } from "../../hooks/useToday";
import { appendMood } from "../../formatting/labels";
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
      {saved.mood === null && yesterdayMood !== null && (
        <Button
          variant="secondary"
          icon={RotateCcwIcon}
          label={appendMood("Same as yesterday", yesterdayMood)}
          onPress={() => setMood(yesterdayMood)}
        />
      )}
      <MoodPicker value={mood} onChange={setMood} />
      <NoteField value={note} onChange={setNote} />
      <Button label="Save" disabled={mood === null} onPress={saveCheckIn} />
    </Sheet>
  );
}
