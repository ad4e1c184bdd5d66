import { createLandscapeSvg } from "../../apps/mobile/src/artwork/landscapeSvg";
import { palettes } from "../../apps/mobile/src/theme/palettes";
import { createRingSvg } from "../../apps/mobile/src/widgets/artwork/ringSvg";
import { createLampSvg } from "../../apps/mobile/src/widgets/artwork/symbolSvg";
import { composeSvg, translateLayer } from "./composeSvg";

const ICON_SIZE = 120;
const LOGO_SIZE = 76;
/** A launcher shows only the central two thirds of an adaptive icon's layers. */
const ADAPTIVE_LAYER_SIZE = 1.5 * ICON_SIZE;

/** Returns the lamp inside the full ring. `color` makes it monochrome. */
export function createLogoSvg(color?: string): string {
  return composeSvg(LOGO_SIZE, LOGO_SIZE, [
    createRingSvg({ size: LOGO_SIZE, strokeWidth: 7, progress: 1, color }),
    createLampSvg(LOGO_SIZE, color),
  ]);
}

function createBackgroundSvg(size: number): string {
  return createLandscapeSvg({
    width: size,
    height: size,
    palette: palettes.dawn,
    horizonY: size / 2 + 44,
    scale: 0.34,
    sunRadius: 0,
    hasPath: false,
    idPrefix: "icon",
  });
}

export function createIconSvg(): string {
  return composeSvg(ICON_SIZE, ICON_SIZE, [createBackgroundSvg(ICON_SIZE), translateLayer(22, 18, createLogoSvg())]);
}

export function createAdaptiveBackgroundSvg(): string {
  return createBackgroundSvg(ADAPTIVE_LAYER_SIZE);
}

/** Centres the logo exactly, so that the ring is concentric with a round mask. */
export function createAdaptiveForegroundSvg(color?: string): string {
  const inset = (ADAPTIVE_LAYER_SIZE - LOGO_SIZE) / 2;
  return composeSvg(ADAPTIVE_LAYER_SIZE, ADAPTIVE_LAYER_SIZE, [translateLayer(inset, inset, createLogoSvg(color))]);
}
