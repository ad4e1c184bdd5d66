import { getRandomValues } from "expo-crypto";
import { v4 as createUuidV4 } from "uuid";

import type { RandomSource } from "../services/services";

const UUID_BYTE_COUNT = 16;

export function createRandomSource(): RandomSource {
  return {
    getFraction: () => Math.random(),
    // Without `random`, uuid reads the global `crypto`, which Hermes lacks.
    createUuid: () => createUuidV4({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
  };
}
