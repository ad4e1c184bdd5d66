import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import type { KeepAwake, Logger } from "../services/services";

export function createKeepAwake(logger: Logger): KeepAwake {
  let requestCount = 0;

  return {
    keepScreenAwake() {
      // The screen stays on while any tag is active, so one caller cannot release another's request.
      requestCount += 1;
      const tag = `lampway-${requestCount}`;
      activateKeepAwakeAsync(tag).catch((error: unknown) => logger.logError("keepAwake.activate", error));
      return () => {
        deactivateKeepAwake(tag).catch((error: unknown) => logger.logError("keepAwake.deactivate", error));
      };
    },
  };
}
