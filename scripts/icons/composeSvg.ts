export function composeSvg(width: number, height: number, layers: readonly string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${layers.join("")}</svg>`;
}

export function translateLayer(x: number, y: number, layer: string): string {
  return `<g transform="translate(${x} ${y})">${layer}</g>`;
}
