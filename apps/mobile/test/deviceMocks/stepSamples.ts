import { phone } from "./phone";

/** `lagMs` leaves out the newest steps, which a platform's history has not stored yet. */
export function countSteps({ startMs = 0, endMs = Infinity, lagMs = 0 } = {}) {
  const storedEndMs = Math.min(endMs, Date.now() - lagMs);
  return phone.pedometer.samples
    .filter(({ timestampMs }) => timestampMs >= startMs && timestampMs <= storedEndMs)
    .reduce((total, { stepCount }) => total + stepCount, 0);
}
