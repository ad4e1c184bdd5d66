import { useRuntime } from "../providers/RuntimeProvider";
import { useShowToast } from "./useShowToast";

export function useOpenSystemSettings(): () => void {
  const { system, logger } = useRuntime().services;
  const showToast = useShowToast();
  return () => {
    system.openSettings().catch((error) => {
      logger.logError("openSettings", error);
      showToast("Open your phone’s Settings and choose Lampway.");
    });
  };
}
