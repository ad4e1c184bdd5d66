import { useEffect } from "react";

import { useRuntime } from "../providers/RuntimeProvider";
import { useAppStore } from "./useAppStore";

/** Today has a lasting banner for a failed write. This tells a user who is on another screen. */
export function useWriteFailureToast(): void {
  const { stores } = useRuntime();
  const hasWriteFailed = useAppStore("status", (state) => state.hasWriteFailed);

  useEffect(() => {
    if (hasWriteFailed) stores.toast.setState({ toast: { message: "We couldn’t save that. We’ll try again soon." } });
  }, [hasWriteFailed, stores]);
}
