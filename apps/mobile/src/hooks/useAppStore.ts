import { useStore, type ExtractState } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useRuntime } from "../providers/RuntimeProvider";
import type { Stores } from "../stores/stores";

/** Re-renders only when the selected value changes by shallow comparison. */
export function useAppStore<Name extends keyof Stores, Selected>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Selected,
): Selected {
  return useStore(useRuntime().stores[name], useShallow(selector));
}
