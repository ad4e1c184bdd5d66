import type { Runtime } from "../controllers/runtime";
import { registerHeadlessTasks } from "./headlessTasks";
import { registerSpeechRecovery } from "./speech/speechRecovery";
import { registerTimeZoneRecovery } from "./timeZoneRecovery";

/** Registers what must run on a phone even when no component is mounted. Call it from the entry file. */
export function registerDeviceTasks(runtime: Runtime): void {
  registerHeadlessTasks(runtime);
  registerSpeechRecovery(runtime.services);
  registerTimeZoneRecovery(runtime);
}
