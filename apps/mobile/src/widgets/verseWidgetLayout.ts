import type { LandscapeOptions } from "../artwork/landscapeSvg";
import { palettes, type PaletteName } from "../theme/palettes";
import type { WidgetSize } from "./widgetSize";

/** The height at which the lengths below are measured. VerseWidget.swift uses the same lengths. */
const REFERENCE_HEIGHT = 170;
const HEADING_HEIGHT = 20;

export interface VerseWidgetLayout {
  landscape: LandscapeOptions;
  padding: number;
  headingHeight: number;
  /** Ends above the glow, where white text would lose its contrast. */
  bodySize: WidgetSize;
}

export function getVerseWidgetLayout(
  { width, height }: WidgetSize,
  paletteName: PaletteName = "twilight",
): VerseWidgetLayout {
  const scale = height / REFERENCE_HEIGHT;
  const padding = Math.round(18 * Math.min(scale, 1));
  return {
    landscape: {
      width,
      height,
      palette: palettes[paletteName],
      horizonY: 161 * scale,
      scale: 0.6 * scale,
      sunRadius: 0,
      hasPath: false,
      idPrefix: "verse",
    },
    padding,
    headingHeight: HEADING_HEIGHT,
    bodySize: { width: width - 2 * padding, height: Math.round(126 * scale) - padding - HEADING_HEIGHT },
  };
}
