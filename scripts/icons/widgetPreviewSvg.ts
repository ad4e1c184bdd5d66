import { getGoalProgress, getWidgetDay, type WidgetSnapshot } from "@lampway/core";

import { createLandscapeSvg, type LandscapeOptions } from "../../apps/mobile/src/artwork/landscapeSvg";
import { landscapeColors } from "../../apps/mobile/src/theme/colors";
import { radii, spacing } from "../../apps/mobile/src/theme/metrics";
import { createRingSvg } from "../../apps/mobile/src/widgets/artwork/ringSvg";
import { createFlameSvg } from "../../apps/mobile/src/widgets/artwork/symbolSvg";
import { fitText } from "../../apps/mobile/src/widgets/fitText";
import { getStepsWidgetLayout } from "../../apps/mobile/src/widgets/stepsWidgetLayout";
import { getVerseWidgetLayout } from "../../apps/mobile/src/widgets/verseWidgetLayout";
import { getStepsWidgetText, getVerseWidgetText } from "../../apps/mobile/src/widgets/widgetText";
import { composeSvg, translateLayer } from "./composeSvg";

const STEPS_WIDGET_SIZE = { width: 170, height: 170 };
const VERSE_WIDGET_SIZE = { width: 364, height: 170 };
/** SVG cannot centre a row. This centres the flame and a two-digit streak. */
const CAPTION_LEFT = 53;

const COUNT_STYLE = `font-family="Plus Jakarta Sans" font-weight="700" fill="${landscapeColors.text}"`;
const LABEL_STYLE = `font-family="Inter" font-weight="600" fill="${landscapeColors.accentText}"`;
const VERSE_STYLE = `font-family="Newsreader" fill="${landscapeColors.text}"`;

function drawText(text: string, x: number, centerY: number, attributes: string): string {
  return `<text x="${x}" y="${centerY}" dominant-baseline="central" ${attributes}>${text}</text>`;
}

function composeWidget(landscape: LandscapeOptions, layers: readonly string[]): string {
  const { width, height } = landscape;
  return composeSvg(width, height, [
    `<clipPath id="frame"><rect width="${width}" height="${height}" rx="${radii.artwork}"/></clipPath>`,
    `<g clip-path="url(#frame)">${createLandscapeSvg(landscape)}</g>`,
    ...layers,
  ]);
}

export function createStepsPreviewSvg(snapshot: WidgetSnapshot): string {
  const day = getWidgetDay(snapshot, snapshot.date);
  const { count, caption } = getStepsWidgetText(day);
  const layout = getStepsWidgetLayout(STEPS_WIDGET_SIZE, getGoalProgress(day));
  const { ring, ringTop, captionCenterY, captionFontSize } = layout;
  const centerX = STEPS_WIDGET_SIZE.width / 2;
  const countStyle = `${COUNT_STYLE} font-size="${layout.countFontSize}" letter-spacing="-0.5" text-anchor="middle"`;
  const captionStyle = `${LABEL_STYLE} font-size="${captionFontSize}"`;
  const flame = createFlameSvg(captionFontSize, landscapeColors.accentText);

  return composeWidget(layout.landscape, [
    translateLayer(centerX - ring.size / 2, ringTop, createRingSvg(ring)),
    drawText(count ?? "", centerX, ringTop + ring.size / 2, countStyle),
    translateLayer(CAPTION_LEFT, captionCenterY - captionFontSize / 2, flame),
    drawText(caption, CAPTION_LEFT + captionFontSize + spacing.xs, captionCenterY, captionStyle),
  ]);
}

export function createVersePreviewSvg(snapshot: WidgetSnapshot): string {
  const { heading, body } = getVerseWidgetText(snapshot);
  const { landscape, padding, headingHeight, bodySize } = getVerseWidgetLayout(
    VERSE_WIDGET_SIZE,
    snapshot.verse?.palette,
  );
  const { lines, fontSize, lineHeight } = fitText(body, bodySize);
  const bodyTop = padding + headingHeight;

  return composeWidget(landscape, [
    drawText(heading.toUpperCase(), padding, padding + 8, `${LABEL_STYLE} font-size="11" letter-spacing="0.9"`),
    ...lines.map((line, index) =>
      drawText(line, padding, bodyTop + (index + 0.5) * lineHeight, `${VERSE_STYLE} font-size="${fontSize}"`),
    ),
  ]);
}
