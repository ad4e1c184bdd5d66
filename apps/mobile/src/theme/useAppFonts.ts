import { useFonts } from "expo-font";

import { fontFamilies } from "./typography";

/** Returns true once loading has ended. If it fails, text is drawn in the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.display]: require("../../assets/fonts/PlusJakartaSans-Bold.ttf"),
    [fontFamilies.scripture]: require("../../assets/fonts/Newsreader-Regular.ttf"),
    [fontFamilies.regular]: require("../../assets/fonts/Inter-Regular.ttf"),
    [fontFamilies.semibold]: require("../../assets/fonts/Inter-SemiBold.ttf"),
  });
  return isLoaded || error !== null;
}
