import { createContext, use } from "react";
import { useColorScheme } from "react-native";

import { darkColors, lightColors, type Colors } from "./colors";

/** Replaces the colour scheme's colours for a subtree, such as the content of a landscape. */
export const ColorOverrideContext = createContext<Colors | null>(null);

export function useColors(): Colors {
  const schemeColors = useColorScheme() === "dark" ? darkColors : lightColors;
  return use(ColorOverrideContext) ?? schemeColors;
}
