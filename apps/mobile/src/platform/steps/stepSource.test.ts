import { describeOnPlatform } from "../../../test/deviceMocks/describeOnPlatform";
import { phone, resetPhone, waitUntilSettled } from "../../../test/deviceMocks/phone";
import { addSteps, lockScreen } from "../../../test/deviceMocks/phoneActions";
import { createStepSource } from "./stepSource";

jest.mock("expo-sensors", () => require("../../../test/deviceMocks/expoSensors"));
jest.mock("../../../modules/step-counter", () => require("../../../test/deviceMocks/stepCounter"));

const HOUR_MS = 3_600_000;

let logError;
let stepSource;

beforeEach(() => {
  resetPhone();
  logError = jest.fn();
  stepSource = createStepSource({ logError });
});

function getStatus() {
  return waitUntilSettled(stepSource.getStatus());
}

it.each([
  ["granted", "available"],
  ["denied", "denied"],
  ["undetermined", "undetermined"],
])("reports the permission %s as %s", async (permission, expectedStatus) => {
  phone.pedometer.permission = permission;

  expect(await getStatus()).toBe(expectedStatus);
});

it("reports a missing sensor even when the permission is granted", async () => {
  phone.pedometer.hasSensor = false;

  expect(await getStatus()).toBe("noSensor");
});

it("becomes available when the user accepts the prompt", async () => {
  phone.pedometer.permission = "undetermined";

  await waitUntilSettled(stepSource.requestPermission());

  expect(await getStatus()).toBe("available");
});

it("counts only the steps inside the range", async () => {
  await getStatus();
  const startMs = Date.now() + HOUR_MS / 2;
  for (const stepCount of [100, 20, 3]) {
    addSteps(stepCount);
    jest.advanceTimersByTime(HOUR_MS);
  }

  expect(await waitUntilSettled(stepSource.queryStepCount(startMs, startMs + HOUR_MS))).toBe(20);
});

it.each([0, -1])("counts 0 steps in a range of %d ms", async (rangeMs) => {
  await getStatus();

  expect(await waitUntilSettled(stepSource.queryStepCount(Date.now(), Date.now() + rangeMs))).toBe(0);
});

it("reports a cumulative counter", () => {
  const counterValues = [];
  stepSource.watchCounter((counterValue) => counterValues.push(counterValue));

  [10, 5, 7].forEach(addSteps);

  expect(counterValues.map((counterValue) => counterValue - counterValues[0])).toEqual([0, 5, 12]);
});

it("stops reporting after unsubscription", () => {
  const listener = jest.fn();
  const unsubscribe = stepSource.watchCounter(listener);

  unsubscribe();
  addSteps(10);

  expect(listener).not.toHaveBeenCalled();
});

describeOnPlatform("android", () => {
  it("starts recording when system settings grant the permission", async () => {
    phone.pedometer.permission = "denied";
    await getStatus();
    phone.pedometer.permission = "granted";

    await getStatus();

    expect(phone.android.recordingStartMs).not.toBeNull();
  });

  it("counts live only without Google Play services", async () => {
    phone.android.hasPlayServices = false;

    expect(await getStatus()).toBe("liveOnly");
    expect(logError).not.toHaveBeenCalled();
  });

  it("counts live only until the subscription succeeds", async () => {
    phone.failureCounts.subscribeRecordingAsync = 1;

    expect([await getStatus(), await getStatus()]).toEqual(["liveOnly", "available"]);
    expect(logError).toHaveBeenCalledWith("subscribeRecording", expect.any(Error));
  });

  it("does not subscribe again once it is recording", async () => {
    await getStatus();
    phone.failureCounts.subscribeRecordingAsync = 1;

    expect(await getStatus()).toBe("available");
  });

  it("reports the counter with the screen locked during a walk", () => {
    const listener = jest.fn();
    stepSource.watchCounter(listener);
    phone.android.isServiceRunning = true;
    lockScreen();

    addSteps(10);

    expect(listener).toHaveBeenCalledWith(70_010);
  });
});
