// Mocks both expo-task-manager and expo-background-task.

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

export const taskScheduler = {
  executors: new Map<string, () => Promise<number>>(),
  registration: null as { taskName: string; minimumInterval: number } | null,
  registrationError: null as Error | null,
};

export function resetTaskScheduler() {
  Object.assign(taskScheduler, { executors: new Map(), registration: null, registrationError: null });
}

export function defineTask(taskName: string, executor: () => Promise<number>) {
  taskScheduler.executors.set(taskName, executor);
}

export async function registerTaskAsync(taskName: string, { minimumInterval }: { minimumInterval: number }) {
  if (!taskScheduler.executors.has(taskName)) throw new Error(`Task "${taskName}" is not defined`);
  if (taskScheduler.registrationError !== null) throw taskScheduler.registrationError;
  taskScheduler.registration = { taskName, minimumInterval };
}

/** Runs the registered task as the system would, and resolves to its result. */
export function runBackgroundTask() {
  return taskScheduler.executors.get(taskScheduler.registration.taskName)();
}
