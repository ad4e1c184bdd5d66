import { vi } from "vitest";

import { advanceTime, flushPromises } from "./fakeTime";
import { launchApp, type TestOptions, type TestProcess } from "./testRuntime";

/** Returns a process on Plus with a guided walk in progress. */
export async function launchWalk(options: TestOptions = {}): Promise<TestProcess> {
  const app = await launchApp({ scenario: "plus", ...options });
  await app.runtime.walk.beginWalk();
  await flushPromises();
  return app;
}

/** Reports `stepCount` steps one second from now. */
export async function takeSteps(app: TestProcess, stepCount: number): Promise<void> {
  await advanceTime(1000);
  app.stepSource.addSteps(stepCount);
  await flushPromises();
}

export async function moveToBackground(app: TestProcess): Promise<void> {
  app.appLifecycle.setInForeground(false);
  await flushPromises();
}

/** Leaves the app and returns to it, at `localTime` if given. */
export async function reopenApp(app: TestProcess, localTime?: string): Promise<void> {
  await moveToBackground(app);
  if (localTime !== undefined) vi.setSystemTime(localTime);
  app.appLifecycle.setInForeground(true);
  await flushPromises();
}

export async function exportBackupText(app: TestProcess): Promise<string> {
  await app.runtime.backup.exportBackup();
  return app.fileTransfer.cachedFiles.at(-1)!.json;
}

export async function importBackupText(app: TestProcess, text: string): Promise<void> {
  app.fileTransfer.setPickedFile(text);
  const result = await app.runtime.backup.pickBackup();
  if (result?.status !== "valid") throw new Error(`text is not a valid backup: ${JSON.stringify(result)}`);
  await app.runtime.backup.importBackup(result.backup);
}
