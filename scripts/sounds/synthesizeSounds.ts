import type { Sound } from "./encodeWav";

const CHIME_SAMPLE_RATE_HZ = 24_000;
const CHIME_SECONDS = 1.2;
const ATTACK_SECONDS = 0.012;
const FADE_OUT_SECONDS = 0.45;
/** -7 dBFS: audible over ducked music, and no louder than speech. */
const PEAK_AMPLITUDE = 0.45;
/** E5, high enough for a phone's speaker. */
const FUNDAMENTAL_HZ = 659.26;

/** A struck bell: inharmonic partials that decay faster as they rise, and a detuned fundamental that beats slowly. */
const PARTIALS = [
  { frequencyRatio: 0.5, amplitude: 0.16, decaySeconds: 0.6 },
  { frequencyRatio: 1, amplitude: 1, decaySeconds: 0.38 },
  { frequencyRatio: 1.005, amplitude: 0.2, decaySeconds: 0.42 },
  { frequencyRatio: 2, amplitude: 0.24, decaySeconds: 0.24 },
  { frequencyRatio: 2.76, amplitude: 0.14, decaySeconds: 0.15 },
  { frequencyRatio: 4.07, amplitude: 0.05, decaySeconds: 0.09 },
  { frequencyRatio: 5.4, amplitude: 0.025, decaySeconds: 0.05 },
];

const SILENCE_SAMPLE_RATE_HZ = 8_000;
const SILENCE_SECONDS = 3;

function sumPartials(timeSeconds: number): number {
  return PARTIALS.reduce((sum, { frequencyRatio, amplitude, decaySeconds }) => {
    const phase = 2 * Math.PI * FUNDAMENTAL_HZ * frequencyRatio * timeSeconds;
    return sum + amplitude * Math.exp(-timeSeconds / decaySeconds) * Math.sin(phase);
  }, 0);
}

/** A raised cosine from 0 to 1, which avoids a click at either end of the sound. */
function getRampGain(progress: number): number {
  return (1 - Math.cos(Math.PI * Math.min(progress, 1))) / 2;
}

export function synthesizeChime(): Sound {
  const samples = Array.from({ length: CHIME_SECONDS * CHIME_SAMPLE_RATE_HZ }, (_, sampleIndex) => {
    const timeSeconds = sampleIndex / CHIME_SAMPLE_RATE_HZ;
    const attackGain = getRampGain(timeSeconds / ATTACK_SECONDS);
    const fadeOutGain = getRampGain((CHIME_SECONDS - timeSeconds) / FADE_OUT_SECONDS);
    return attackGain * fadeOutGain * sumPartials(timeSeconds);
  });
  const gain = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
  return { sampleRateHz: CHIME_SAMPLE_RATE_HZ, samples: samples.map((sample) => sample * gain) };
}

export function synthesizeSilence(): Sound {
  const sampleCount = SILENCE_SECONDS * SILENCE_SAMPLE_RATE_HZ;
  return { sampleRateHz: SILENCE_SAMPLE_RATE_HZ, samples: new Array<number>(sampleCount).fill(0) };
}
