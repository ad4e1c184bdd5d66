import type { AppLifecycle } from "../../src/services/services";
import { createEmitter } from "./emitter";

export interface FakeAppLifecycle extends AppLifecycle {
  setInForeground(isInForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const changes = createEmitter<boolean>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    addChangeListener: changes.addListener,
    setInForeground(value) {
      if (value === isInForeground) return;
      isInForeground = value;
      changes.emit(value);
    },
  };
}
