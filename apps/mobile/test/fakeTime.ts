import { afterEach, beforeEach, vi } from "vitest";

import { START_TIME } from "./testRuntime";

export function restartFakeTime(): void {
  vi.useRealTimers();
  vi.useFakeTimers({ now: START_TIME });
}

/** Starts each Vitest test of the calling file at `START_TIME`, in the configured time zone. */
export function installFakeTime(): void {
  beforeEach(restartFakeTime);
  afterEach(() => {
    vi.useRealTimers();
    vi.unstubAllEnvs();
  });
}

export async function advanceTime(durationMs: number): Promise<void> {
  await vi.advanceTimersByTimeAsync(durationMs);
}

export function flushPromises(): Promise<void> {
  return advanceTime(0);
}

/** Makes each call of a stand-in's asynchronous method take effect `delayMs` after it is made. */
export function delayCalls<T extends object>(standIn: T, methodName: keyof T, delayMs: number): void {
  const method = standIn[methodName] as (...args: unknown[]) => Promise<unknown>;
  Object.assign(standIn, {
    async [methodName](...args: unknown[]) {
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      return method(...args);
    },
  });
}
