import type { ReactNode } from "react";

import type { TimePickerProps } from "../../src/services/timePicker";
import { fontFamilies, radii, spacing, useColors } from "../../src/theme";

export function BrowserTimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type="time"
      aria-label="Reminder time"
      value={value}
      onChange={(event) => event.target.value && onChange(event.target.value)}
      style={{
        padding: spacing.md,
        border: 0,
        borderRadius: radii.card,
        background: colors.fill,
        color: colors.text,
        colorScheme: "light dark",
        font: `32px ${fontFamilies.display}`,
        textAlign: "center",
      }}
    />
  );
}
