// This import comes first: it installs the `expo` global that @bacons/apple-targets reads as it loads.
import "expo";
// This one precedes expo-router, which reads the page's address as it loads.
import "./preview/scenarioParameter";

import { Platform } from "react-native";
import { createStore } from "zustand/vanilla";

import { createDeviceServices } from "../src/platform/deviceServices";
import { registerDeviceTasks } from "../src/platform/registerDeviceTasks";
import { registerApp } from "../src/registerApp";
import { createFakeBilling } from "./fakeBilling";
import { registerPreview } from "./preview/registerPreview";
import { DEFAULT_DEVICE_STATE } from "./standIns/deviceState";

if (Platform.OS === "web") {
  registerPreview();
} else {
  const services = createDeviceServices();
  const device = createStore(() => DEFAULT_DEVICE_STATE);
  registerDeviceTasks(registerApp({ ...services, billing: createFakeBilling(device, services.clock) }));
}
