import {
  DEFAULT_SETTINGS,
  type Entitlement,
  type KeptVerse,
  type MilestoneKey,
  type MonthlyRecords,
  type Settings,
  type Tier,
  type UnsealedVerse,
  type Walk,
  type WalkSession,
} from "@lampway/core";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { NotificationPermission } from "../services/notifier";
import type { StepSourceStatus } from "../services/stepSource";
import { createDayStore, type DayStore } from "./dayStore";

type HydrationStatus = "loading" | "ready" | "readFailed" | "newerFormat";

interface StatusState {
  hydration: HydrationStatus;
  hasWriteFailed: boolean;
  hasDamageNotice: boolean;
  isInForeground: boolean;
  isPickingFile: boolean;
  /** Null until the device has answered. */
  stepSourceStatus: StepSourceStatus | null;
  notificationPermission: NotificationPermission;
}

interface EntitlementState {
  /** Null on the free tier. */
  entitlement: Entitlement | null;
  /** Depends on the time too, so it is recomputed on every update of the day. */
  tier: Tier;
}

interface WalkState {
  activeWalk: Walk | null;
  walksByMonth: MonthlyRecords<WalkSession>;
}

/** An unsealed verse or a kept one. */
export type PlayableVerse = Pick<UnsealedVerse, "verseId" | "date">;

interface PlaybackState {
  /** The verse being read, from its chime to its last word. */
  activeVerse: PlayableVerse | null;
  /** The verse of the latest reading, when that reading could not be heard. */
  unheard: { verse: PlayableVerse; cause: "muted" | "failed" } | null;
}

type NavigationRequest = { screen: "today" } | { screen: "verse"; milestone: MilestoneKey };

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export interface Stores {
  status: StoreApi<StatusState>;
  settings: StoreApi<Settings>;
  entitlement: StoreApi<EntitlementState>;
  days: DayStore;
  kept: StoreApi<{ keptByMonth: MonthlyRecords<KeptVerse> }>;
  walks: StoreApi<WalkState>;
  playback: StoreApi<PlaybackState>;
  /** Controllers run without a navigator, so they leave a request that the root layout consumes. */
  navigation: StoreApi<{ request: NavigationRequest | null }>;
  toast: StoreApi<{ toast: Toast | null }>;
}

export function createStores(): Stores {
  return {
    status: createStore<StatusState>(() => ({
      hydration: "loading",
      hasWriteFailed: false,
      hasDamageNotice: false,
      isInForeground: false,
      isPickingFile: false,
      stepSourceStatus: null,
      notificationPermission: "undetermined",
    })),
    settings: createStore(() => DEFAULT_SETTINGS),
    entitlement: createStore<EntitlementState>(() => ({ entitlement: null, tier: "free" })),
    days: createDayStore(),
    kept: createStore(() => ({ keptByMonth: {} })),
    walks: createStore<WalkState>(() => ({ activeWalk: null, walksByMonth: {} })),
    playback: createStore<PlaybackState>(() => ({ activeVerse: null, unheard: null })),
    navigation: createStore<{ request: NavigationRequest | null }>(() => ({ request: null })),
    toast: createStore<{ toast: Toast | null }>(() => ({ toast: null })),
  };
}
