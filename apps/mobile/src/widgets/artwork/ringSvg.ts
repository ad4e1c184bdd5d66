import { getFilledLength, getRingArcs } from "../../artwork/ringGeometry";
import { landscapeColors } from "../../theme/colors";

export interface RingOptions {
  size: number;
  strokeWidth: number;
  /** From 0 to 1. */
  progress: number;
  /** Replaces the gold gradient. */
  color?: string;
}

export function createRingSvg({ size, strokeWidth, progress, color }: RingOptions): string {
  const arcs = getRingArcs(size, strokeWidth);
  const tracks = arcs.map((arc) => `<path d="${arc.path}" stroke="${landscapeColors.border}"/>`);
  // A dash of zero length would still draw its round caps.
  const fills = arcs
    .filter((arc) => getFilledLength(arc, progress) > 0)
    .map(
      (arc) =>
        `<path d="${arc.path}" stroke="url(#ring)" stroke-dasharray="${getFilledLength(arc, progress)} ${size}"/>`,
    );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 ${size} ${size}">
    <defs>
      <linearGradient id="ring" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="${size}">
        <stop offset="0" stop-color="${color ?? landscapeColors.ringStart}"/>
        <stop offset="1" stop-color="${color ?? landscapeColors.ringEnd}"/>
      </linearGradient>
    </defs>
    <g fill="none" stroke-width="${strokeWidth}" stroke-linecap="round">${tracks.join("")}${fills.join("")}</g>
  </svg>`;
}
