import { expect, it } from "vitest";

import { encodeWav } from "./encodeWav";

it("writes the header of a mono 16-bit PCM file", () => {
  const file = encodeWav({ sampleRateHz: 8000, samples: [0, 0] });

  expect(file.toString("hex", 0, 44)).toBe(
    "524946462800000057415645666d74201000000001000100401f0000803e0000020010006461746104000000",
  );
});

it("writes samples as little-endian integers", () => {
  const file = encodeWav({ sampleRateHz: 8000, samples: [0, 1, -1] });

  expect(file.toString("hex", 44)).toBe("0000ff7f0180");
});

it("rejects a sample that would clip", () => {
  expect(() => encodeWav({ sampleRateHz: 8000, samples: [1.5] })).toThrow(RangeError);
});
