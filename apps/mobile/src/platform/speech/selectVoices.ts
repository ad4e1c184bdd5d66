import type { Voice as SystemVoice } from "expo-speech";

import type { Voice } from "../../services/speechEngine";

const ENGLISH_LANGUAGE_TAG = /^en(-|$)/;
const NETWORK_VOICE_ID = /-network$/;
/** Apple's sound-effect voices (Bubbles, Zarvox) and its robotic screen reader voices (Grandma, Rocko). */
const NOVELTY_VOICE_ID = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

// Hermes has no Intl.DisplayNames.
const ACCENT_NAMES: Record<string, string> = {
  "en-AU": "Australia",
  "en-CA": "Canada",
  "en-GB": "United Kingdom",
  "en-IE": "Ireland",
  "en-IN": "India",
  "en-NG": "Nigeria",
  "en-NZ": "New Zealand",
  "en-US": "United States",
  "en-ZA": "South Africa",
};

const QUALITY_ORDER = ["Premium", "Enhanced", "Default"] as const;

function getQuality(voice: SystemVoice): (typeof QUALITY_ORDER)[number] {
  // expo-speech reports Apple's premium voices as "Default".
  return voice.identifier.includes(".premium.") ? "Premium" : voice.quality;
}

function isSuitableVoice({ identifier, language }: SystemVoice): boolean {
  return (
    ENGLISH_LANGUAGE_TAG.test(language) && !NETWORK_VOICE_ID.test(identifier) && !NOVELTY_VOICE_ID.test(identifier)
  );
}

function describeVoice(voice: SystemVoice, voiceIndex: number): Voice {
  const accentName = ACCENT_NAMES[voice.language] ?? "English";
  const quality = getQuality(voice);
  return {
    id: voice.identifier,
    // Android names a voice by its id, such as "en-us-x-sfg-local".
    name: voice.name === voice.identifier ? `Voice ${voiceIndex + 1}` : voice.name,
    description: quality === "Default" ? accentName : `${accentName} · ${quality}`,
  };
}

/** iOS can list one voice in two sizes, "compact" and "super-compact", which would look identical. */
function isFirstWithLabel(voice: Voice, voiceIndex: number, voices: Voice[]): boolean {
  return (
    voiceIndex === voices.findIndex(({ name, description }) => name === voice.name && description === voice.description)
  );
}

/** Returns the English offline voices, best first: by accent, then by quality. */
export function selectVoices(systemVoices: SystemVoice[], deviceLanguageTag: string): Voice[] {
  // Android also lists voices that are not downloaded. These two accents are the likeliest to be on the device.
  function getAccentRank({ language }: SystemVoice): number {
    if (language === deviceLanguageTag) return 0;
    return language === "en-US" ? 1 : 2;
  }

  function compareVoices(left: SystemVoice, right: SystemVoice): number {
    return (
      getAccentRank(left) - getAccentRank(right) ||
      left.language.localeCompare(right.language) ||
      QUALITY_ORDER.indexOf(getQuality(left)) - QUALITY_ORDER.indexOf(getQuality(right)) ||
      left.identifier.localeCompare(right.identifier)
    );
  }

  return systemVoices.filter(isSuitableVoice).sort(compareVoices).map(describeVoice).filter(isFirstWithLabel);
}
