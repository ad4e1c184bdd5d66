import { registerApp } from "../../src/registerApp";
import { createEventLog } from "../standIns/eventLog";
import { createStandIns } from "../standIns/standIns";
import { timeoutClock } from "../standIns/timeoutClock";
import { createBrowserServices, createBrowserSpeechEngine } from "./browserServices";
import { createPersistedDevice, createScenarioStorage } from "./browserStorage";
import { installMissingApis } from "./missingApis";
import { createPreviewControls } from "./previewControls";
import { PreviewFrame } from "./PreviewFrame";

/** Runs the app in a browser, on stand-ins for what a browser lacks. */
export function registerPreview(): void {
  installMissingApis();
  const device = createPersistedDevice();
  const log = createEventLog(timeoutClock);
  const standIns = createStandIns({
    device,
    log,
    clock: timeoutClock,
    speechEngine: createBrowserSpeechEngine(device),
  });
  const services = { ...standIns, ...createBrowserServices(standIns, log), storage: createScenarioStorage(device) };

  const runtime = registerApp(services, (app) => <PreviewFrame device={device}>{app}</PreviewFrame>);
  globalThis.lampwayDev = createPreviewControls({ runtime, standIns, device, log });
}
