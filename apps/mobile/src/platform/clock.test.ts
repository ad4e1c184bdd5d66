import { getAndroidAudioRuntime } from "../../modules/audio-runtime";
import { describeOnPlatform } from "../../test/deviceMocks/describeOnPlatform";
import { phone, resetPhone, waitUntilSettled } from "../../test/deviceMocks/phone";
import { lockScreen } from "../../test/deviceMocks/phoneActions";
import { createClock } from "./clock";

jest.mock("../../modules/audio-runtime", () => require("../../test/deviceMocks/audioRuntime"));

beforeEach(() => resetPhone(new Date(1_800_000_000_000)));

it("fires a timer once, after its delay", () => {
  const clock = createClock();
  const firingTimesMs = [];
  clock.startTimer(500, () => firingTimesMs.push(clock.getTimeMs()));

  jest.advanceTimersByTime(5_000);

  expect(firingTimesMs).toEqual([1_800_000_000_500]);
});

it("cancels a timer without affecting another clock's timer", () => {
  const firedTimers = [];
  const cancelTimer = createClock().startTimer(100, () => firedTimers.push("first"));
  createClock().startTimer(200, () => firedTimers.push("second"));

  cancelTimer();
  jest.advanceTimersByTime(200);

  expect(firedTimers).toEqual(["second"]);
});

it("frees the platform's timer on cancellation", () => {
  const cancelTimer = createClock().startTimer(100, jest.fn());

  cancelTimer();

  expect(jest.getTimerCount()).toBe(0);
});

describeOnPlatform("android", () => {
  it("fires during a walk with the screen locked, where setTimeout does not", async () => {
    await waitUntilSettled(getAndroidAudioRuntime().startWalkServiceAsync());
    lockScreen();
    const firedTimers = [];
    setTimeout(() => firedTimers.push("setTimeout"), 100);
    createClock().startTimer(100, () => firedTimers.push("clock"));

    jest.advanceTimersByTime(100);

    expect(firedTimers).toEqual(["clock"]);
  });

  it("removes its event listener after firing", () => {
    createClock().startTimer(100, jest.fn());

    jest.advanceTimersByTime(100);

    expect(phone.moduleEvents.eventNames()).toEqual([]);
  });
});
