import type { Unsubscribe } from "../../src/services/subscription";

export interface Emitter<T> {
  addListener(listener: (value: T) => void): Unsubscribe;
  emit(value: T): void;
  hasListeners(): boolean;
}

export function createEmitter<T = void>(): Emitter<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    hasListeners: () => listeners.size > 0,
  };
}
