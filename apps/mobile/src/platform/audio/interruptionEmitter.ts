import type { InterruptionCause } from "../../services/audioSession";
import type { Unsubscribe } from "../../services/subscription";

type InterruptionListener = (cause: InterruptionCause) => void;
type NativeSubscription = { remove(): void };

interface InterruptionEmitter {
  addListener(listener: InterruptionListener): Unsubscribe;
  emit: InterruptionListener;
}

/** Holds the subscriptions that `subscribeNativeEvents` returns for as long as there is a listener. */
export function createInterruptionEmitter(subscribeNativeEvents: () => NativeSubscription[]): InterruptionEmitter {
  const listeners = new Set<InterruptionListener>();
  let subscriptions: NativeSubscription[] = [];

  return {
    addListener(listener) {
      if (listeners.size === 0) subscriptions = subscribeNativeEvents();
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) subscriptions.forEach((subscription) => subscription.remove());
      };
    },
    emit: (cause) => [...listeners].forEach((listener) => listener(cause)),
  };
}
