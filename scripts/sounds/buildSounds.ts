import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { encodeWav } from "./encodeWav";
import { synthesizeChime, synthesizeSilence } from "./synthesizeSounds";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../apps/mobile/assets/sounds");

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeFileSync(path.join(OUTPUT_DIRECTORY, "chime.wav"), encodeWav(synthesizeChime()));
writeFileSync(path.join(OUTPUT_DIRECTORY, "silence.wav"), encodeWav(synthesizeSilence()));
console.log(`Wrote chime.wav and silence.wav to ${OUTPUT_DIRECTORY}`);
