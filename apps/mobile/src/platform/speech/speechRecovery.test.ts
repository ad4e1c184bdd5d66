import { reloadAppAsync } from "expo";

import { createFakeAppLifecycle } from "../../../dev/standIns/fakeAppLifecycle";
import { describeOnPlatform } from "../../../test/deviceMocks/describeOnPlatform";
import { resetPhone } from "../../../test/deviceMocks/phone";
import { destroyActivity } from "../../../test/deviceMocks/phoneActions";
import { registerSpeechRecovery } from "./speechRecovery";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn(async () => {}) }));
jest.mock("../../../modules/audio-runtime", () => require("../../../test/deviceMocks/audioRuntime"));

let appLifecycle;

beforeEach(() => {
  resetPhone();
  jest.clearAllMocks();
  appLifecycle = createFakeAppLifecycle();
  registerSpeechRecovery({ appLifecycle, logger: { logError: jest.fn() } });
  appLifecycle.setInForeground(false);
});

it("does not reload on an ordinary return to the foreground", () => {
  appLifecycle.setInForeground(true);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

describeOnPlatform("android", () => {
  it("does not reload while there is no activity", () => {
    destroyActivity();

    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  it("reloads when a new activity replaces a destroyed one", () => {
    destroyActivity();

    appLifecycle.setInForeground(true);

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
