import type { Mood } from "@lampway/core";

export type PaletteName = Mood | "night" | "twilight" | "dawn" | "sunrise";

export interface Palette {
  sky: readonly [top: string, middle: string, horizon: string];
  sun: string;
  ridges: readonly [far: string, middle: string, near: string];
}

export const palettes: Record<PaletteName, Palette> = {
  night: { sky: ["#0B0E1F", "#151A38", "#2A2C55"], sun: "#6F6AA8", ridges: ["#1D2042", "#141730", "#0C0E1D"] },
  twilight: { sky: ["#0E1229", "#23244E", "#6B4468"], sun: "#E08A7A", ridges: ["#2C274E", "#1A1935", "#0E0F1F"] },
  dawn: { sky: ["#121634", "#38305E", "#C0694F"], sun: "#FFC46B", ridges: ["#47304F", "#251D38", "#110F1E"] },
  sunrise: { sky: ["#1B2450", "#5A3C68", "#E8914A"], sun: "#FFE09A", ridges: ["#6A3D4B", "#33213A", "#15101F"] },
  anxious: { sky: ["#0E2A33", "#17505A", "#6FB3A8"], sun: "#E3F5DC", ridges: ["#1F5B5E", "#143F47", "#0B262E"] },
  weary: { sky: ["#1D1836", "#3F3164", "#B58AA5"], sun: "#FBDCCB", ridges: ["#47376A", "#2D2449", "#18132B"] },
  grateful: { sky: ["#2F1B0E", "#6E3F17", "#E0A04A"], sun: "#FFEDB8", ridges: ["#7A481D", "#4C2B13", "#27160B"] },
  joyful: { sky: ["#3A1428", "#86303C", "#F2955A"], sun: "#FFE8A8", ridges: ["#8E3A3C", "#5A2131", "#2D101E"] },
  lonely: { sky: ["#0D1730", "#1E3563", "#7397C9"], sun: "#EAF1FF", ridges: ["#274273", "#182B50", "#0C162C"] },
  hopeful: { sky: ["#121634", "#38305E", "#D67C55"], sun: "#FFD68A", ridges: ["#54375A", "#2E2342", "#151225"] },
  grieving: { sky: ["#161A22", "#333C4D", "#98A0B0"], sun: "#F3E9DA", ridges: ["#3F495B", "#282F3D", "#14181F"] },
  restless: { sky: ["#0F2119", "#24492F", "#9BB673"], sun: "#F6F3C6", ridges: ["#2F5A39", "#1C3B28", "#0E1F16"] },
};

/** The sky moves from night to sunrise as `progress` goes from 0 to 1. */
export function getProgressPaletteName(progress: number): PaletteName {
  if (progress >= 1) return "sunrise";
  if (progress >= 0.5) return "dawn";
  return progress >= 0.25 ? "twilight" : "night";
}
