import type { TimeOfDay } from "@lampway/core";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform, StyleSheet } from "react-native";

import { SpringPressable, Text } from "../components/ui";
import { formatTimeOfDay } from "../formatting/dates";
import { useRuntime } from "../providers/RuntimeProvider";
import type { TimePickerProps } from "../services/timePicker";
import { radii, spacing, useColors } from "../theme";

/** The pickers exchange instants. In UTC, no daylight saving or time-zone change can shift the chosen time. */
const TIME_ZONE = "UTC";

function createPickerDate(timeOfDay: TimeOfDay): Date {
  return new Date(`2001-01-01T${timeOfDay}:00Z`);
}

function getTimeOfDay(pickerDate: Date): TimeOfDay {
  return pickerDate.toISOString().slice("YYYY-MM-DDT".length, "YYYY-MM-DDTHH:mm".length);
}

function TimeSpinner({ value, onChange }: TimePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      timeZoneName={TIME_ZONE}
      value={createPickerDate(value)}
      onValueChange={(_event, pickerDate) => onChange(getTimeOfDay(pickerDate))}
      style={styles.spinner}
    />
  );
}

function TimeDialogButton({ value, onChange }: TimePickerProps): ReactNode {
  const { logger, system } = useRuntime().services;
  const colors = useColors();
  const is24Hour = system.uses24HourClock();

  function openDialog(): void {
    DateTimePickerAndroid.open({
      mode: "time",
      is24Hour,
      timeZoneName: TIME_ZONE,
      value: createPickerDate(value),
      onValueChange: (_event, pickerDate) => onChange(getTimeOfDay(pickerDate)),
      onError: (error) => logger.logError("timePicker.open", error),
    });
  }

  return (
    <SpringPressable onPress={openDialog} style={[styles.button, { backgroundColor: colors.fill }]}>
      <Text variant="count" align="center">
        {formatTimeOfDay(value, is24Hour)}
      </Text>
      <Text variant="smallStrong" color="accentText">
        Change time
      </Text>
    </SpringPressable>
  );
}

/** Android has no inline time picker. */
export const DeviceTimePicker = Platform.OS === "android" ? TimeDialogButton : TimeSpinner;

const styles = StyleSheet.create({
  spinner: { alignSelf: "center" },
  button: { alignItems: "center", gap: spacing.xs, padding: spacing.gutter, borderRadius: radii.card },
});
