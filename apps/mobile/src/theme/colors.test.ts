import { processColor } from "react-native";

import { darkColors, landscapeColors, lightColors } from "./colors";
import { palettes } from "./palettes";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

/** Returns the WCAG relative luminance of `layers`, each drawn over the one before it. */
function getLuminance(layers) {
  let channels = [0, 0, 0];
  for (const layer of layers) {
    const [alpha, ...layerChannels] = [24, 16, 8, 0].map((shift) => ((processColor(layer) >>> shift) & 255) / 255);
    channels = channels.map((channel, index) => channel * (1 - alpha) + layerChannels[index] * alpha);
  }
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground, ...backgroundLayers) {
  const luminances = [getLuminance([...backgroundLayers, foreground]), getLuminance(backgroundLayers)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listLowContrastPairs(foregrounds, backgrounds) {
  return foregrounds
    .flatMap((foreground) => backgrounds.map((background) => [foreground, background]))
    .filter(([foreground, background]) => getContrast(foreground, background) < MIN_TEXT_CONTRAST);
}

it("measures #767676 on white at WCAG's 4.54", () => {
  expect(getContrast("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s scheme", (_scheme, colors) => {
  it("has readable text on every background", () => {
    const foregrounds = [colors.text, colors.textSecondary, colors.accentText, colors.danger];
    const backgrounds = [colors.background, colors.surface, colors.fill, colors.accentTint];

    expect(listLowContrastPairs(foregrounds, backgrounds)).toEqual([]);
  });

  it("has a readable label on the accent", () => {
    expect(getContrast(colors.onAccent, colors.accent)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(["ringStart", "ringEnd"])("has a visible %s on a card", (token) => {
    expect(getContrast(colors[token], colors.surface)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

describe.each(Object.entries(palettes))("the %s landscape", (_name, { sky, ridges }) => {
  const [skyTop, skyMiddle] = sky;
  const [, middleRidge, nearRidge] = ridges;

  it("has readable text everywhere but at the horizon", () => {
    const foregrounds = [landscapeColors.text, landscapeColors.textSecondary, landscapeColors.accentText];

    expect(listLowContrastPairs(foregrounds, [skyTop, skyMiddle, middleRidge, nearRidge])).toEqual([]);
  });

  it("has readable text on a translucent control", () => {
    expect(getContrast(landscapeColors.text, skyMiddle, landscapeColors.fill)).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
