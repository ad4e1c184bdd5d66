/** The scripture font's character width, in multiples of the font size. It is above the average of most lines. */
const CHARACTER_WIDTH = 0.46;

export interface TextBox {
  width: number;
  height: number;
}

interface FontRange {
  minFontSize: number;
  maxFontSize: number;
  lineHeightRatio: number;
}

/** Estimates the lines that `text` breaks into. It needs no layout pass, which a widget does not have. */
export function wrapScripture(text: string, width: number, fontSize: number): string[] {
  const maxLineLength = width / (CHARACTER_WIDTH * fontSize);
  const lines: string[] = [];
  for (const word of text.split(" ")) {
    const lastLine = lines.at(-1);
    if (lastLine === undefined || `${lastLine} ${word}`.length > maxLineLength) lines.push(word);
    else lines[lines.length - 1] = `${lastLine} ${word}`;
  }
  return lines;
}

/** Returns the largest font size at which `text` fits `box`, or `minFontSize` when none does. */
export function getFittingFontSize(text: string, box: TextBox, range: FontRange): number {
  for (let fontSize = range.maxFontSize; fontSize > range.minFontSize; fontSize -= 1) {
    const lineCount = wrapScripture(text, box.width, fontSize).length;
    if (lineCount * fontSize * range.lineHeightRatio <= box.height) return fontSize;
  }
  return range.minFontSize;
}
