import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_WIDTH = 350;
const MAX_REGULAR_FONT_SCALE = 1.3;

interface ScreenSize {
  isShort: boolean;
  isNarrow: boolean;
  /** Layouts that put text side by side stack it instead. */
  hasLargeText: boolean;
}

export function useScreenSize(): ScreenSize {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isShort: height < MIN_REGULAR_HEIGHT,
    isNarrow: width < MIN_REGULAR_WIDTH,
    hasLargeText: fontScale > MAX_REGULAR_FONT_SCALE,
  };
}
