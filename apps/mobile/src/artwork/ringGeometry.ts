import { MILESTONE_INDEXES, type MilestoneIndex } from "@lampway/core";

/** The distance from an axis to the end of an arc, in stroke widths: the round cap plus half of the gap. */
const END_INSET_RATIO = 0.72;

export interface RingArc {
  index: MilestoneIndex;
  /** SVG path data. */
  path: string;
  length: number;
}

/** Returns the ring's four arcs, clockwise from the top, inside a square of side `size`. */
export function getRingArcs(size: number, strokeWidth: number): RingArc[] {
  const radius = (size - strokeWidth) / 2;
  const insetAngle = (strokeWidth * END_INSET_RATIO) / radius;
  const sweepAngle = Math.PI / 2 - 2 * insetAngle;
  const formatPoint = (angle: number): string =>
    `${(size / 2 + radius * Math.sin(angle)).toFixed(2)} ${(size / 2 - radius * Math.cos(angle)).toFixed(2)}`;

  return MILESTONE_INDEXES.map((index) => {
    const startAngle = ((index - 1) * Math.PI) / 2 + insetAngle;
    const path = `M${formatPoint(startAngle)}A${radius} ${radius} 0 0 1 ${formatPoint(startAngle + sweepAngle)}`;
    return { index, path, length: radius * sweepAngle };
  });
}

/** Returns the filled length of `arc` when the whole ring is at `progress`, from 0 to 1. */
export function getFilledLength(arc: RingArc, progress: number): number {
  "worklet";
  const filledFraction = progress * 4 - (arc.index - 1);
  return arc.length * Math.min(Math.max(filledFraction, 0), 1);
}
