import { fileURLToPath } from "node:url";

import { Resvg } from "@resvg/resvg-js";
import { PNG } from "pngjs";

const FONT_DIRECTORY = fileURLToPath(new URL("../../apps/mobile/assets/fonts", import.meta.url));
const RGB_COLOR_TYPE = 2;

export function renderPng(svg: string, pixelWidth: number): Buffer {
  const renderer = new Resvg(svg, {
    fitTo: { mode: "width", value: pixelWidth },
    font: { fontDirs: [FONT_DIRECTORY], loadSystemFonts: false },
  });
  return renderer.render().asPng();
}

export function removeAlphaChannel(png: Buffer): Buffer {
  return PNG.sync.write(PNG.sync.read(png), { colorType: RGB_COLOR_TYPE });
}
