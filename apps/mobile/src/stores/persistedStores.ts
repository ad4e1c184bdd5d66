import type { StoreApi } from "zustand/vanilla";

import type { LaunchState } from "../storage/readState";
import type { StoredState } from "../storage/storedState";
import type { Stores } from "./stores";

export function getStoredState(stores: Stores): StoredState {
  const { checkpoint, daysByMonth } = stores.days.getState();
  return {
    checkpoint,
    daysByMonth,
    settings: stores.settings.getState(),
    entitlement: stores.entitlement.getState().entitlement,
    keptByMonth: stores.kept.getState().keptByMonth,
    walksByMonth: stores.walks.getState().walksByMonth,
  };
}

export function hydrateStores(stores: Stores, state: LaunchState): void {
  const { checkpoint, daysByMonth, unloadedMonths } = state;
  stores.days.setState({ checkpoint, daysByMonth, unloadedMonths });
  stores.kept.setState({ keptByMonth: state.keptByMonth });
  stores.walks.setState({ walksByMonth: state.walksByMonth });
  stores.entitlement.setState({ entitlement: state.entitlement });
  stores.settings.setState(state.settings, true);
}

function resetStore<T>(store: StoreApi<T>): void {
  store.setState(store.getInitialState(), true);
}

export function clearStores(stores: Stores): void {
  resetStore(stores.settings);
  resetStore(stores.entitlement);
  resetStore(stores.days);
  resetStore(stores.kept);
  resetStore(stores.walks);
  resetStore(stores.playback);
  resetStore(stores.navigation);
  resetStore(stores.toast);
  stores.status.setState({ hasWriteFailed: false, hasDamageNotice: false });
}
