export type CancelTimer = () => void;

export interface Clock {
  getTimeMs(): number;
  /** Fires in the background too, while the process runs. Android stops `setTimeout` there. */
  startTimer(delayMs: number, onElapsed: () => void): CancelTimer;
}
