import { NewerFormatError } from "../storage/valueFormat";
import { shareConcurrentCalls } from "./async/singleFlight";
import type { CalendarController } from "./calendarController";
import type { ControllerContext } from "./context";
import type { PersistenceController } from "./persistenceController";

export interface HydrationController {
  /** Loads stored data on the first call, and again after a failure. Resolves to whether the stores are ready. */
  ensureHydrated(): Promise<boolean>;
}

export function createHydrationController(
  { services, stores }: ControllerContext,
  { persistence, calendar }: { persistence: PersistenceController; calendar: CalendarController },
): HydrationController {
  async function ensureHydrated(): Promise<boolean> {
    if (stores.status.getState().hydration === "ready") return true;
    try {
      await persistence.loadLaunchState();
      await calendar.applyCurrentTime();
      stores.status.setState({ hydration: "ready" });
      return true;
    } catch (error) {
      services.logger.logError("loadLaunchState", error);
      stores.status.setState({ hydration: error instanceof NewerFormatError ? "newerFormat" : "readFailed" });
      return false;
    }
  }

  return { ensureHydrated: shareConcurrentCalls(ensureHydrated) };
}
