const LAMP_COLOR = "#FFE9B0";

const LAMP_PATH =
  "M60 33c4.5 6.5 8.5 11 8.5 16.5a8.5 8.5 0 0 1-17 0C51.5 44 55.5 39.5 60 33Z" +
  "M43.5 62h33c1.3 0 2 1 1.6 2.1C75.5 71.5 68.5 76 60 76s-15.5-4.5-18.1-11.9c-.4-1.1.3-2.1 1.6-2.1Z";

/** Lucide's "flame" (ISC licence). A widget cannot render lucide-react-native's components. */
const FLAME_PATH = "M12 3q1 4 4 6.5t3 5.5a1 1 0 0 1-14 0 5 5 0 0 1 1-3 1 1 0 0 0 5 0c0-2-1.5-3-1.5-5q0-2 2.5-4";

/** Draws the lamp with the margins that centre it in a ring of diameter `ringSize`. */
export function createLampSvg(ringSize: number, color: string = LAMP_COLOR): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${ringSize}" height="${ringSize}" viewBox="22 18 76 76">
    <path d="${LAMP_PATH}" fill="${color}"/>
  </svg>`;
}

export function createFlameSvg(size: number, color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 24 24">
    <path d="${FLAME_PATH}" fill="none" stroke="${color}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
}
