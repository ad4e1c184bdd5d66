import { useState } from "react";

import { useRuntime } from "../providers/RuntimeProvider";

interface AsyncAction {
  isRunning: boolean;
  hasFailed: boolean;
  runAction(): Promise<void>;
}

/** Tracks an action that a button starts. A rejection is logged as `operation` and sets `hasFailed`. */
export function useAsyncAction(operation: string, action: () => Promise<void>): AsyncAction {
  const { logger } = useRuntime().services;
  const [status, setStatus] = useState<"idle" | "running" | "failed">("idle");

  async function runAction(): Promise<void> {
    setStatus("running");
    try {
      await action();
      setStatus("idle");
    } catch (error) {
      logger.logError(operation, error);
      setStatus("failed");
    }
  }

  return { isRunning: status === "running", hasFailed: status === "failed", runAction };
}
