import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";

import { createRuntime, type Runtime } from "./controllers/runtime";
import { RuntimeProvider } from "./providers/RuntimeProvider";
import type { Services } from "./services/services";

/** Registers the root component on `services`. `wrapApp` lets an entry point draw around the app. */
export function registerApp(services: Services, wrapApp = (app: ReactNode): ReactNode => app): Runtime {
  const runtime = createRuntime(services);
  const routes = require.context("../app");

  function App(): ReactNode {
    return wrapApp(
      <RuntimeProvider runtime={runtime}>
        <ExpoRoot context={routes} />
      </RuntimeProvider>,
    );
  }

  preventAutoHideAsync().catch((error) => services.logger.logError("preventAutoHideAsync", error));
  registerRootComponent(App);
  return runtime;
}
