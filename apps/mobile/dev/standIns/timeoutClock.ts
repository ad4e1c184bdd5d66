import type { Clock } from "../../src/services/clock";

/** Follows the page's clock in a browser, and fake timers in tests. */
export const timeoutClock: Clock = {
  getTimeMs: () => Date.now(),
  startTimer(delayMs, onElapsed) {
    const timeoutId = setTimeout(onElapsed, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
