import type { YearMonth } from "@lampway/core";
import { useEffect, useState } from "react";

import { useRuntime } from "../providers/RuntimeProvider";
import { useAppStore } from "./useAppStore";

interface LoadedMonth {
  status: "loading" | "loaded" | "failed";
  retryLoad(): void;
}

/** Reads `month` from storage if it is not in memory yet. */
export function useLoadedMonth(month: YearMonth): LoadedMonth {
  const { persistence, services } = useRuntime();
  const isLoaded = useAppStore("days", (state) => !state.unloadedMonths.includes(month));
  const [failedMonth, setFailedMonth] = useState<YearMonth | null>(null);
  const hasFailed = failedMonth === month;

  useEffect(() => {
    if (isLoaded || hasFailed) return;
    persistence.loadMonths([month]).catch((error) => {
      services.logger.logError("loadMonths", error);
      setFailedMonth(month);
    });
  }, [month, isLoaded, hasFailed, persistence, services]);

  const pendingStatus = hasFailed ? "failed" : "loading";
  return { status: isLoaded ? "loaded" : pendingStatus, retryLoad: () => setFailedMonth(null) };
}
