import { readFileSync } from "node:fs";
import { expect, it } from "vitest";

import { encodeWav } from "./encodeWav";
import { synthesizeChime, synthesizeSilence } from "./synthesizeSounds";

function getChimePeak(startSeconds, endSeconds) {
  const { samples, sampleRateHz } = synthesizeChime();
  return Math.max(...samples.slice(startSeconds * sampleRateHz, endSeconds * sampleRateHz).map(Math.abs));
}

it.each([
  ["chime.wav", synthesizeChime],
  ["silence.wav", synthesizeSilence],
])("reproduces the committed %s", (fileName, synthesizeSound) => {
  const committedFile = readFileSync(new URL(`../../apps/mobile/assets/sounds/${fileName}`, import.meta.url));

  expect(encodeWav(synthesizeSound()).equals(committedFile)).toBe(true);
});

it("starts the chime without a click", () => {
  expect(getChimePeak(0, 0.001)).toBeLessThan(0.01);
});

it("ends the chime without a click", () => {
  expect(getChimePeak(1.19, 1.2)).toBeLessThan(0.001);
});

it("decays the chime by 20 dB before speech starts at 0.85 s", () => {
  expect(getChimePeak(0.85, 1.2) / getChimePeak(0, 0.85)).toBeLessThan(0.1);
});
