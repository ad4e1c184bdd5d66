import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { spacing } from "../../theme";

interface SkyScrollViewProps {
  isFocusable?: boolean;
  children: ReactNode;
}

/** Centres its content in a landscape's sky, and scrolls it when it is too tall. */
export function SkyScrollView({ isFocusable = true, children }: SkyScrollViewProps): ReactNode {
  return (
    <ScrollView
      tabIndex={isFocusable ? 0 : -1}
      persistentScrollbar
      indicatorStyle="white"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.sky}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sky: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
