import { createContext, use, useEffect, type ReactNode } from "react";

import type { Runtime } from "../controllers/runtime";

const RuntimeContext = createContext<Runtime | null>(null);

export function RuntimeProvider({ runtime, children }: { runtime: Runtime; children: ReactNode }): ReactNode {
  useEffect(() => {
    void runtime.startApp();
  }, [runtime]);

  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error("useRuntime was called outside a RuntimeProvider");
  return runtime;
}
