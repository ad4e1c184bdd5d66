import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../theme";

/** The padding that keeps content clear of the status bar and the home indicator. */
export function useSafePadding(): { paddingTop: number; paddingBottom: number } {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: Math.max(insets.top + spacing.sm, spacing.md),
    paddingBottom: Math.max(insets.bottom + spacing.sm, spacing.gutter),
  };
}
