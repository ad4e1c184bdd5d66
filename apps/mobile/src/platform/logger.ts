import type { Logger } from "../services/services";

export function createLogger(): Logger {
  return {
    logError(operation, error) {
      // The app has handled the failure, so it is a warning. An error would open an overlay in a development build.
      console.warn(`Lampway: ${operation} failed`, error);
    },
  };
}
