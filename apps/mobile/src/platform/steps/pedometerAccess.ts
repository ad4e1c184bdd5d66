import { Pedometer } from "expo-sensors";

import type { StepSourceStatus } from "../../services/stepSource";

export async function getPedometerStatus(): Promise<StepSourceStatus> {
  // `isAvailableAsync` reports the hardware, not the permission.
  if (!(await Pedometer.isAvailableAsync())) return "noSensor";
  const { status } = await Pedometer.getPermissionsAsync();
  return status === "granted" ? "available" : status;
}

export async function requestMotionPermission(): Promise<void> {
  await Pedometer.requestPermissionsAsync();
}
