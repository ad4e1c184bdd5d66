import type { TimeOfDay } from "@lampway/core";

/** Props of the platform's own time control, which is drawn inside the reminder sheet. */
export interface TimePickerProps {
  value: TimeOfDay;
  onChange(value: TimeOfDay): void;
}
