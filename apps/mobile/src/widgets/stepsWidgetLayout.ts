import type { LandscapeOptions } from "../artwork/landscapeSvg";
import { getProgressPaletteName, palettes } from "../theme/palettes";
import type { RingOptions } from "./artwork/ringSvg";
import type { WidgetSize } from "./widgetSize";

/** The side of the square in which the lengths below are measured. StepsWidget.swift uses the same lengths. */
const REFERENCE_SIDE = 170;
/** The ring leaves side margins, which a narrow cell may use up. */
const REFERENCE_MIN_WIDTH = 140;
const MIN_CAPTION_FONT_SIZE = 11;

export interface StepsWidgetLayout {
  landscape: LandscapeOptions;
  ring: RingOptions;
  ringTop: number;
  countFontSize: number;
  captionCenterY: number;
  captionFontSize: number;
}

export function getStepsWidgetLayout({ width, height }: WidgetSize, progress: number): StepsWidgetLayout {
  const scale = Math.min(width / REFERENCE_MIN_WIDTH, height / REFERENCE_SIDE);
  const top = (height - REFERENCE_SIDE * scale) / 2;
  return {
    landscape: {
      width,
      height,
      palette: palettes[getProgressPaletteName(progress)],
      horizonY: top + 126 * scale,
      scale: 0.46 * scale,
      sunRadius: 0,
      hasPath: false,
      idPrefix: "steps",
    },
    ring: { size: Math.round(108 * scale), strokeWidth: 9 * scale, progress },
    ringTop: top + 16 * scale,
    countFontSize: Math.round(22 * scale),
    captionCenterY: top + 148 * scale,
    captionFontSize: Math.max(Math.round(13 * scale), MIN_CAPTION_FONT_SIZE),
  };
}
