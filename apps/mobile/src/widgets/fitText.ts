import { createExcerpt } from "@lampway/core";

import { getFittingFontSize, wrapScripture, type TextBox } from "../formatting/scriptureLayout";

const FONT_RANGE = { minFontSize: 14, maxFontSize: 22, lineHeightRatio: 1.25 };

interface FittedText {
  lines: string[];
  fontSize: number;
  lineHeight: number;
}

/** Returns `text` at the largest font size that fits, or an excerpt. Android's own truncation would split a word. */
export function fitText(text: string, box: TextBox): FittedText {
  const fontSize = getFittingFontSize(text, box, FONT_RANGE);
  const lineHeight = fontSize * FONT_RANGE.lineHeightRatio;
  const maxLineCount = Math.max(Math.floor(box.height / lineHeight), 1);
  const visibleLength = wrapScripture(text, box.width, fontSize).slice(0, maxLineCount).join(" ").length;
  return { lines: wrapScripture(createExcerpt(text, visibleLength), box.width, fontSize), fontSize, lineHeight };
}
