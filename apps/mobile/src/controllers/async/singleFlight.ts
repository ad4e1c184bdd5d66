/** While a call of `task` is pending, further calls return its promise instead of starting another. */
export function shareConcurrentCalls<Args extends unknown[], Result>(
  task: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  let pendingCall: Promise<Result> | null = null;
  return (...args) => {
    pendingCall ??= task(...args).finally(() => {
      pendingCall = null;
    });
    return pendingCall;
  };
}
