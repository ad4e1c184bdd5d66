import { getEventTypes, phone, resetPhone, waitUntilSettled } from "../../../test/deviceMocks/phone";
import { createClock } from "../clock";
import { BACKGROUND_MODE } from "./audioModes";
import { createChime } from "./chime";

jest.mock("expo-audio", () => require("../../../test/deviceMocks/expoAudio"));
jest.mock("../../../modules/audio-runtime", () => require("../../../test/deviceMocks/audioRuntime"));

let chime;

beforeEach(() => {
  resetPhone(new Date(0));
  phone.audioMode = BACKGROUND_MODE;
  chime = createChime(createClock());
});

it("resolves at 850 ms, while the tail is playing", async () => {
  await waitUntilSettled(chime.playChime());

  expect(Date.now()).toBe(850);
  expect([...phone.players]).toMatchObject([{ isOutputRunning: true }]);
});

it("frees its player when the sound ends", async () => {
  void chime.playChime();

  await jest.advanceTimersByTimeAsync(1_200);

  expect(phone.players.size).toBe(0);
});

it("frees its player when it is stopped", () => {
  void chime.playChime();

  chime.stopChime();

  expect(phone.players.size).toBe(0);
});

it("resolves at once when it is stopped", async () => {
  const playback = chime.playChime();

  chime.stopChime();
  await waitUntilSettled(playback);

  expect(Date.now()).toBe(0);
});

it("plays again after the player failed", async () => {
  phone.failureCounts.play = 1;
  await expect(chime.playChime()).rejects.toThrow("play failed");

  await waitUntilSettled(chime.playChime());

  expect(getEventTypes()).toEqual(["chime"]);
});
