/** "HH:mm", 24-hour. */
export type TimeOfDay = string;

export function parseTimeOfDay(timeOfDay: TimeOfDay): { hour: number; minute: number } {
  const [hour, minute] = timeOfDay.split(":");
  return { hour: Number(hour), minute: Number(minute) };
}
