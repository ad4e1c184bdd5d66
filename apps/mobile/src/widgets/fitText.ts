import { createExcerpt } from "@lampway/core";

import type { WidgetSize } from "./widgetSize";

const MAX_FONT_SIZE = 22;
const MIN_FONT_SIZE = 14;
/** The scripture font's metrics, in multiples of the font size. The width is above the average of most lines. */
const CHARACTER_WIDTH = 0.46;
const LINE_HEIGHT = 1.25;

export interface FittedText {
  lines: string[];
  fontSize: number;
  lineHeight: number;
}

function wrapText(text: string, width: number, fontSize: number): FittedText {
  const maxLineLength = width / (CHARACTER_WIDTH * fontSize);
  const lines: string[] = [];
  for (const word of text.split(" ")) {
    const lastLine = lines.at(-1);
    if (lastLine === undefined || `${lastLine} ${word}`.length > maxLineLength) lines.push(word);
    else lines[lines.length - 1] = `${lastLine} ${word}`;
  }
  return { lines, fontSize, lineHeight: LINE_HEIGHT * fontSize };
}

/**
 * Returns `text` at the largest font size that fits `size`, or an excerpt at the smallest. It is an estimate, because
 * a widget cannot measure text. Android's own truncation would split a word.
 */
export function fitText(text: string, { width, height }: WidgetSize): FittedText {
  for (let fontSize = MAX_FONT_SIZE; fontSize > MIN_FONT_SIZE; fontSize--) {
    const wrappedText = wrapText(text, width, fontSize);
    if (wrappedText.lines.length * wrappedText.lineHeight <= height) return wrappedText;
  }
  const { lines, lineHeight } = wrapText(text, width, MIN_FONT_SIZE);
  const visibleLines = lines.slice(0, Math.max(Math.floor(height / lineHeight), 1));
  return wrapText(createExcerpt(text, visibleLines.join(" ").length), width, MIN_FONT_SIZE);
}
