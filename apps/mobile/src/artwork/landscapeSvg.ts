import type { Palette } from "../theme/palettes";

export interface LandscapeOptions {
  width: number;
  height: number;
  palette: Palette;
  /** The y coordinate of the sun's centre, in the valley of the far ridge. */
  horizonY: number;
  /** Multiplies the heights of the ridges and the glow. 1 suits a full phone screen. */
  scale: number;
  /** 0 draws only the glow. */
  sunRadius: number;
  hasPath: boolean;
  /** Makes gradient ids unique where several drawings share one document. */
  idPrefix: string;
}

/** Fractions of the sky's width and height, and a radius. They stay clear of centred text and corner controls. */
const STARS = [
  [0.03, 0.1, 1.1],
  [0.22, 0.05, 0.8],
  [0.72, 0.04, 0.8],
  [0.86, 0.09, 1.1],
  [0.97, 0.27, 0.8],
  [0.025, 0.36, 1.1],
] as const;

/** Limits the sky's bright band on a tall screen, so that a long verse keeps its contrast. */
const MAX_BRIGHT_BAND_HEIGHT = 150;

function drawGradients({ palette, horizonY, scale, idPrefix }: LandscapeOptions): string {
  const { sky, sun } = palette;
  const skyHeight = horizonY + 14 * scale;
  const middleStopOffset = Math.max(0.68, 1 - (MAX_BRIGHT_BAND_HEIGHT * scale) / skyHeight);
  return `<defs>
    <linearGradient id="${idPrefix}sky" gradientUnits="userSpaceOnUse" x1="0" y1="0" x2="0" y2="${skyHeight}">
      <stop offset="0" stop-color="${sky[0]}"/>
      <stop offset="${middleStopOffset}" stop-color="${sky[1]}"/>
      <stop offset="1" stop-color="${sky[2]}"/>
    </linearGradient>
    <radialGradient id="${idPrefix}glow">
      <stop offset="0" stop-color="${sun}" stop-opacity="0.6"/>
      <stop offset="1" stop-color="${sun}" stop-opacity="0"/>
    </radialGradient>
    <linearGradient id="${idPrefix}path" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="${sun}" stop-opacity="0.55"/>
      <stop offset="1" stop-color="${sun}" stop-opacity="0"/>
    </linearGradient>
  </defs>`;
}

function drawSky({ width, height, palette, horizonY, scale, sunRadius, idPrefix }: LandscapeOptions): string {
  const stars = STARS.map(
    ([x, y, radius]) =>
      `<circle cx="${x * width}" cy="${y * horizonY}" r="${radius * Math.sqrt(scale)}" fill="#FFFFFF" opacity="0.45"/>`,
  );
  return `<rect width="${width}" height="${height}" fill="url(#${idPrefix}sky)"/>
    ${stars.join("")}
    <ellipse cx="${width / 2}" cy="${horizonY + 6 * scale}" rx="${0.62 * width}" ry="${84 * scale}" fill="url(#${idPrefix}glow)"/>
    <circle cx="${width / 2}" cy="${horizonY}" r="${sunRadius}" fill="${palette.sun}"/>`;
}

function drawGround({ width, height, palette, horizonY, scale, hasPath, idPrefix }: LandscapeOptions): string {
  const formatPoints = (...points: [widthFraction: number, horizonOffset: number][]): string =>
    points.map(([x, y]) => `${x * width} ${horizonY + y * scale}`).join(" ");
  const ridgeLines = [
    `M${formatPoints([0, -20])}C${formatPoints([0.16, -38], [0.3, 6], [0.5, 6])}S${formatPoints([0.84, -34], [1, -14])}`,
    `M${formatPoints([0, 20])}C${formatPoints([0.2, -2], [0.4, 28], [0.62, 24])}S${formatPoints([0.88, 2], [1, 8])}`,
    `M${formatPoints([0, 36])}C${formatPoints([0.22, 54], [0.4, 44], [0.56, 40])}S${formatPoints([0.86, 34], [1, 48])}`,
  ];
  // Closing each ridge well below the frame keeps its outline from crossing itself in a short frame.
  const ridges = ridgeLines.map(
    (line, index) => `<path d="${line}V${2 * height}H0Z" fill="${palette.ridges[index]}"/>`,
  );
  const pathOutline =
    `M${formatPoints([0.52, 42])}C${formatPoints([0.4, 78], [0.58, 104], [0.32, 220])}` +
    `L${formatPoints([0.64, 220])}C${formatPoints([0.7, 100], [0.45, 76], [0.53, 42])}Z`;
  return ridges.join("") + (hasPath ? `<path d="${pathOutline}" fill="url(#${idPrefix}path)"/>` : "");
}

/** Markup rather than components, because the app, the Android widgets and the icon script all draw it. */
export function createLandscapeSvg(options: LandscapeOptions): string {
  const { width, height } = options;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    ${drawGradients(options)}${drawSky(options)}${drawGround(options)}
  </svg>`;
}
