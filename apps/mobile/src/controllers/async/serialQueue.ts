export type EnqueueTask = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs tasks one at a time, in order. A rejection reaches the task's own caller and does not stop later tasks. */
export function createSerialQueue(): EnqueueTask {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
