import AsyncStorage from "@react-native-async-storage/async-storage";
import { persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

import type { KeyValueStorage } from "../../src/services/keyValueStorage";
import { createScenario, SCENARIO_NAMES } from "../scenarios/scenarios";
import { seedStorage } from "../scenarios/seedStorage";
import { DEFAULT_DEVICE_STATE, type DeviceStore } from "../standIns/deviceState";
import { timeoutClock } from "../standIns/timeoutClock";
import { scenarioParameter } from "./scenarioParameter";

/** Its key is outside the app's prefix, so it survives Reset as a real pedometer and a real store do. */
export function createPersistedDevice(): DeviceStore {
  return createStore(persist(() => DEFAULT_DEVICE_STATE, { name: "preview-device" }));
}

async function applyScenarioParameter(device: DeviceStore): Promise<void> {
  const name = SCENARIO_NAMES.find((candidate) => candidate === scenarioParameter);
  if (name === undefined) return;

  const { data, deviceState } = createScenario(name, timeoutClock.getTimeMs());
  device.setState(deviceState, true);
  await seedStorage({ storage: AsyncStorage, clock: timeoutClock }, data);
}

/** Returns the real AsyncStorage, whose reads wait until `?scenario=` has been applied. */
export function createScenarioStorage(device: DeviceStore): KeyValueStorage {
  const seeding = applyScenarioParameter(device);
  return {
    getAllKeys: () => seeding.then(() => AsyncStorage.getAllKeys()),
    multiGet: (keys) => seeding.then(() => AsyncStorage.multiGet(keys)),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    multiRemove: (keys) => AsyncStorage.multiRemove(keys),
  };
}
