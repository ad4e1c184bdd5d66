import { useFonts } from "expo-font";
import { useEffect } from "react";

import { useRuntime } from "../providers/RuntimeProvider";
import { fontFamilies } from "../theme";

/** Returns true once loading has ended. If it fails, text is drawn in the system font. */
export function useAppFonts(): boolean {
  const { logger } = useRuntime().services;
  const [isLoaded, error] = useFonts({
    [fontFamilies.display]: require("../../assets/fonts/PlusJakartaSans-Bold.ttf"),
    [fontFamilies.scripture]: require("../../assets/fonts/Newsreader-Regular.ttf"),
    [fontFamilies.regular]: require("../../assets/fonts/Inter-Regular.ttf"),
    [fontFamilies.semibold]: require("../../assets/fonts/Inter-SemiBold.ttf"),
  });

  useEffect(() => {
    if (error !== null) logger.logError("loadFonts", error);
  }, [error, logger]);

  return isLoaded || error !== null;
}
