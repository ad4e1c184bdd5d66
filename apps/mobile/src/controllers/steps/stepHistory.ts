import type { Services } from "../../services/services";
import { rejectOnTimeout } from "../async/timeout";

const QUERY_TIMEOUT_MS = 8_000;

/** Resolves to null when the query fails, so that the caller keeps the count it has. */
export async function queryStepHistory(services: Services, startMs: number, endMs: number): Promise<number | null> {
  try {
    return await rejectOnTimeout(services.stepSource.queryStepCount(startMs, endMs), QUERY_TIMEOUT_MS, services.clock);
  } catch (error) {
    services.logger.logError("queryStepCount", error);
    return null;
  }
}
