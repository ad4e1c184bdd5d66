import type { Services } from "../services/services";
import type { Stores } from "../stores/stores";

export interface ControllerContext {
  services: Services;
  stores: Stores;
}
