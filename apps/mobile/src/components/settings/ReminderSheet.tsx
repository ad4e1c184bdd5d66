import type { TimeOfDay } from "@lampway/core";
import { useState, type ReactNode } from "react";

import { useAppStore } from "../../hooks/useAppStore";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useRuntime } from "../../providers/RuntimeProvider";
import { Button, Sheet } from "../ui";

const SUGGESTED_TIME: TimeOfDay = "07:30";

export function ReminderSheet(): ReactNode {
  const { services, settings } = useRuntime();
  const closeScreen = useCloseScreen();
  const savedTime = useAppStore("settings", (state) => state.reminderTime);
  const [time, setTime] = useState(savedTime ?? SUGGESTED_TIME);

  function saveReminder(reminderTime: TimeOfDay | null): void {
    void settings.saveReminderTime(reminderTime);
    closeScreen();
  }

  return (
    // A swipe on the time wheel must turn the wheel, not move the sheet.
    <Sheet
      title="Daily reminder"
      subtitle="One gentle invitation to walk, at a time you choose."
      isDraggable={false}
      onClose={closeScreen}
    >
      <services.TimePicker value={time} onChange={setTime} />
      <Button label="Save" onPress={() => saveReminder(time)} />
      {savedTime !== null && (
        <Button label="Turn off reminder" variant="secondary" onPress={() => saveReminder(null)} />
      )}
    </Sheet>
  );
}
