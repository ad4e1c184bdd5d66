import { DeviceEventEmitter } from "react-native";

import type { Runtime } from "../../src/controllers/runtime";
import type { InterruptionCause } from "../../src/services/audioSession";
import type { BillingMode, DeviceState, DeviceStore, SpeechMode } from "../standIns/deviceState";
import type { DeviceEvent, EventLog } from "../standIns/eventLog";
import type { StandIns } from "../standIns/standIns";

export interface PreviewControls {
  addSteps(stepCount: number, timestampMs?: number): void;
  setAppState(appState: "active" | "background"): void;
  runBackgroundTask(): Promise<boolean>;
  setMotionPermission(permission: "granted" | "denied"): void;
  setBillingMode(mode: BillingMode): void;
  setSpeechMode(mode: SpeechMode): void;
  /** Changes the phone as its system settings would. An app in the foreground sees the change at once. */
  setDeviceState(changes: Partial<DeviceState>): void;
  /** Sends the soft keyboard's events. No keyboard is drawn. */
  setKeyboardVisible(isVisible: boolean): void;
  interruptAudio(cause: InterruptionCause): void;
  approvePendingPurchase(): void;
  tapLatestNotification(): void;
  getEvents(): DeviceEvent[];
}

declare global {
  var lampwayDev: PreviewControls;
}

interface PreviewParts {
  runtime: Runtime;
  standIns: StandIns;
  device: DeviceStore;
  log: EventLog;
}

export function createPreviewControls({ runtime, standIns, device, log }: PreviewParts): PreviewControls {
  const { appLifecycle, audioSession, billing, notifier, stepSource } = standIns;

  function setDeviceState(changes: Partial<DeviceState>): void {
    device.setState(changes);
    if (appLifecycle.isInForeground()) void runtime.startApp();
  }

  return {
    addSteps: stepSource.addSteps,
    setAppState: (appState) => appLifecycle.setInForeground(appState === "active"),
    runBackgroundTask: runtime.synchronizeInBackground,
    setMotionPermission: (permission) =>
      setDeviceState({ motionStatus: permission === "granted" ? "available" : "denied" }),
    setBillingMode: (billingMode) => device.setState({ billingMode }),
    setSpeechMode: (speechMode) => device.setState({ speechMode }),
    setDeviceState,
    setKeyboardVisible: (isVisible) => DeviceEventEmitter.emit(isVisible ? "keyboardDidShow" : "keyboardDidHide"),
    interruptAudio: audioSession.emitInterruption,
    approvePendingPurchase: billing.approvePendingPurchase,
    tapLatestNotification() {
      const notification = notifier.listActive().at(-1);
      appLifecycle.setInForeground(true);
      if (notification) notifier.tapNotification(notification.id);
    },
    getEvents: log.getEvents,
  };
}
