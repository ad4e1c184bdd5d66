import { DEFAULT_SETTINGS, formatLocalDate, formatTimestamp, shiftDate, type Tier } from "@lampway/core";
import { createPlusEntitlement, createSeededRandom } from "@lampway/core/test";
import { addMonths } from "date-fns/addMonths";

import { DEFAULT_DEVICE_STATE, type DeviceState } from "../standIns/deviceState";
import { generateHistory, SCENARIO_GOAL_STEPS } from "./generateHistory";
import type { SeedData } from "./seedStorage";

export const SCENARIO_NAMES = ["fresh", "free", "plus", "month", "year", "decade"] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export interface Scenario {
  data: SeedData;
  deviceState: DeviceState;
}

const ONBOARDED_SCENARIOS: Record<Exclude<ScenarioName, "fresh">, { tier: Tier; dayCount: number }> = {
  free: { tier: "free", dayCount: 0 },
  plus: { tier: "plus", dayCount: 0 },
  month: { tier: "plus", dayCount: 30 },
  year: { tier: "plus", dayCount: 365 },
  decade: { tier: "plus", dayCount: 3652 },
};

/** Every scenario but "fresh" has a goal of 8,000, both permissions, and no steps yet today. */
export function createScenario(name: ScenarioName, nowMs: number, seed = 1): Scenario {
  if (name === "fresh") return { data: {}, deviceState: DEFAULT_DEVICE_STATE };

  const { tier, dayCount } = ONBOARDED_SCENARIOS[name];
  const todayDate = formatLocalDate(nowMs);
  const expiresAtMs = addMonths(nowMs, 12).getTime();
  const plusEntitlement = createPlusEntitlement({
    expiresAt: formatTimestamp(expiresAtMs),
    lastCheckedAt: formatTimestamp(nowMs),
  });
  const onboardedDate = shiftDate(todayDate, -dayCount);
  return {
    data: {
      ...generateHistory({ todayDate, dayCount, tier, getRandomFraction: createSeededRandom(seed) }),
      settings: { ...DEFAULT_SETTINGS, goalSteps: SCENARIO_GOAL_STEPS, onboarded: true, onboardedDate },
      entitlement: tier === "plus" ? plusEntitlement : null,
    },
    deviceState: {
      ...DEFAULT_DEVICE_STATE,
      motionStatus: "available",
      notificationPermission: "granted",
      purchase: tier === "plus" ? { plan: "annual", expiresAtMs } : null,
    },
  };
}
