import type { Logger } from "../services/services";

export function createLogger(): Logger {
  return {
    logError(operation, error) {
      console.error(`Lampway: ${operation} failed`, error);
    },
  };
}
