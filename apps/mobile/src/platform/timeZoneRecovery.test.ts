import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

import { launchApp, START_TIME } from "../../test/testRuntime";
import { registerTimeZoneRecovery } from "./timeZoneRecovery";

jest.mock("expo", () => ({ reloadAppAsync: jest.fn(async () => {}) }));
jest.mock("expo-localization", () => ({ getCalendars: jest.fn() }));

let app;

function reopenAppInTimeZone(timeZone) {
  app.appLifecycle.setInForeground(false);
  getCalendars.mockReturnValue([{ timeZone }]);
  app.appLifecycle.setInForeground(true);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_TIME });
  jest.clearAllMocks();
  getCalendars.mockReturnValue([{ timeZone: "Europe/London" }]);
  app = await launchApp({ scenario: "plus" });
  registerTimeZoneRecovery(app.runtime);
});

afterEach(() => jest.useRealTimers());

it("does not reload in the launch time zone", () => {
  reopenAppInTimeZone("Europe/London");

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it("reloads on a return to the foreground in another time zone", () => {
  reopenAppInTimeZone("Asia/Tokyo");

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

describe("after a time-zone change during a walk", () => {
  beforeEach(async () => {
    await app.runtime.walk.beginWalk();
    reopenAppInTimeZone("Asia/Tokyo");
  });

  it("does not reload while the walk is in progress", () => {
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  it("reloads on the first return to the foreground after the walk", () => {
    app.runtime.walk.endWalk();

    reopenAppInTimeZone("Asia/Tokyo");

    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });
});
