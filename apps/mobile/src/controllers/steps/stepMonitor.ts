import { endOfDay } from "date-fns/endOfDay";

import type { CancelTimer } from "../../services/clock";
import { canCountSteps } from "../../services/stepSource";
import type { Unsubscribe } from "../../services/subscription";
import { selectIsWalkRunning } from "../../stores/storeQueries";
import type { ControllerContext } from "../context";

const FOREGROUND_POLL_INTERVAL_MS = 30_000;

interface MonitorCallbacks {
  onSubscribe(): void;
  onCounterValue(counterValue: number): void;
  onPoll(): void;
}

/** Polls, and watches the live counter, whenever the app is in the foreground or a walk is running. */
export function monitorSteps({ services, stores }: ControllerContext, callbacks: MonitorCallbacks): void {
  const { clock, stepSource } = services;
  let stopWatching: Unsubscribe | null = null;
  let poll: { intervalMs: number; cancelTimer: CancelTimer } | null = null;

  function getPollIntervalMs(): number | null {
    if (!stores.settings.getState().onboarded) return null;
    if (selectIsWalkRunning(stores.walks.getState())) return stepSource.walkPollIntervalMs;
    return stores.status.getState().isInForeground ? FOREGROUND_POLL_INTERVAL_MS : null;
  }

  function schedulePoll(intervalMs: number): void {
    const nowMs = clock.getTimeMs();
    const midnightDelayMs = endOfDay(nowMs).getTime() + 1 - nowMs;
    const cancelTimer = clock.startTimer(Math.min(intervalMs, midnightDelayMs), () => {
      schedulePoll(intervalMs);
      callbacks.onPoll();
    });
    poll = { intervalMs, cancelTimer };
  }

  function setPollInterval(intervalMs: number | null): void {
    if (intervalMs === (poll?.intervalMs ?? null)) return;
    poll?.cancelTimer();
    poll = null;
    if (intervalMs !== null) schedulePoll(intervalMs);
  }

  function setWatching(shouldWatch: boolean): void {
    if (!shouldWatch) {
      stopWatching?.();
      stopWatching = null;
    } else if (stopWatching === null) {
      callbacks.onSubscribe();
      stopWatching = stepSource.watchCounter(callbacks.onCounterValue);
    }
  }

  function updateMonitoring(): void {
    const intervalMs = getPollIntervalMs();
    setPollInterval(intervalMs);
    setWatching(intervalMs !== null && canCountSteps(stores.status.getState().stepSourceStatus));
  }

  stores.settings.subscribe(updateMonitoring);
  stores.status.subscribe(updateMonitoring);
  stores.walks.subscribe(updateMonitoring);
}
