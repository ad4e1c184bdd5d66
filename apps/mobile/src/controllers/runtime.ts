import type { Services } from "../services/services";
import { createStores } from "../stores/stores";
import type { ControllerContext } from "./context";
import { createControllers, type Controllers } from "./controllers";
import { createLifecycleController, type LifecycleController } from "./lifecycleController";
import { resetAllData } from "./resetAllData";

/** The whole app without its screens. A process has one, which the UI and the headless tasks share. */
export interface Runtime extends ControllerContext, Controllers, LifecycleController {
  resetAllData(): Promise<void>;
}

export function createRuntime(services: Services): Runtime {
  const context = { services, stores: createStores() };
  const controllers = createControllers(context);
  return {
    ...context,
    ...controllers,
    ...createLifecycleController(context, controllers),
    resetAllData: () => resetAllData(context, controllers),
  };
}
