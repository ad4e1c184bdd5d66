import type { Plan } from "@lampway/core";
import type { StoreApi } from "zustand/vanilla";

import type { NotificationPermission } from "../../src/services/notifier";
import type { Voice } from "../../src/services/speechEngine";
import type { StepSourceStatus } from "../../src/services/stepSource";

export const BILLING_MODES = ["succeed", "cancel", "refuse", "pending", "timeout", "offline"] as const;
export const SPEECH_MODES = ["succeed", "fail", "timeout", "muted"] as const;

export type BillingMode = (typeof BILLING_MODES)[number];
export type SpeechMode = (typeof SPEECH_MODES)[number];

/** What the phone and the store hold outside the app, which outlives a relaunch and the app's Reset. */
export interface DeviceState {
  stepSamples: readonly { timestampMs: number; stepCount: number }[];
  counterValue: number;
  motionStatus: StepSourceStatus;
  /** The status after the user answers the motion prompt. */
  motionPromptResult: StepSourceStatus;
  notificationPermission: NotificationPermission;
  notificationPromptResult: NotificationPermission;
  speechMode: SpeechMode;
  voices: Voice[];
  billingMode: BillingMode;
  isLifetimeOffered: boolean;
  isTrialOffered: boolean;
  /** `expiresAtMs` is null for the lifetime plan. Subscriptions do not renew. */
  purchase: { plan: Plan; expiresAtMs: number | null } | null;
  pendingPlan: Plan | null;
  isSharingAvailable: boolean;
}

export type DeviceStore = StoreApi<DeviceState>;

export const DEFAULT_DEVICE_STATE: DeviceState = {
  stepSamples: [],
  counterValue: 0,
  motionStatus: "undetermined",
  motionPromptResult: "available",
  notificationPermission: "undetermined",
  notificationPromptResult: "granted",
  speechMode: "succeed",
  voices: [
    { id: "en-us-1", name: "Samantha", description: "United States" },
    { id: "en-gb-1", name: "Daniel", description: "United Kingdom · Enhanced" },
    { id: "en-au-1", name: "Karen", description: "Australia" },
  ],
  billingMode: "succeed",
  isLifetimeOffered: true,
  isTrialOffered: true,
  purchase: null,
  pendingPlan: null,
  isSharingAvailable: true,
};
