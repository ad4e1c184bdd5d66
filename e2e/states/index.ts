import { APP_STATES } from "./appStates";
import { LIBRARY_STATES } from "./libraryStates";
import { ONBOARDING_STATES } from "./onboardingStates";
import { SETTINGS_STATES } from "./settingsStates";
import { TODAY_STATES } from "./todayStates";
import { UPGRADE_STATES } from "./upgradeStates";
import { VERSE_STATES } from "./verseStates";
import { WALK_STATES } from "./walkStates";

/** The screenshots and the accessibility test both go through this list. */
export const SCREEN_STATES = {
  ...ONBOARDING_STATES,
  ...TODAY_STATES,
  ...VERSE_STATES,
  ...WALK_STATES,
  ...LIBRARY_STATES,
  ...UPGRADE_STATES,
  ...SETTINGS_STATES,
  ...APP_STATES,
};
