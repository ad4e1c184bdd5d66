import type { Clock } from "../../services/clock";

/** Settles as `promise` does, or rejects after `timeoutMs`. */
export function rejectOnTimeout<T>(promise: Promise<T>, timeoutMs: number, clock: Clock): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () => reject(new Error(`No result within timeoutMs ${timeoutMs}`)));
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
