import type { Mood } from "@lampway/core";

import {
  CloudRainIcon,
  MoonIcon,
  StarIcon,
  SunIcon,
  SunriseIcon,
  WavesIcon,
  WheatIcon,
  WindIcon,
  type IconComponent,
} from "../ui";

export const MOOD_ICONS: Record<Mood, IconComponent> = {
  anxious: WavesIcon,
  weary: MoonIcon,
  grateful: WheatIcon,
  joyful: SunIcon,
  lonely: StarIcon,
  hopeful: SunriseIcon,
  grieving: CloudRainIcon,
  restless: WindIcon,
};
