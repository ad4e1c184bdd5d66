import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useScreenSize } from "../../hooks/useScreenSize";
import { spacing, useColors } from "../../theme";

/** The padding that keeps content clear of the status bar and the home indicator. */
export function useSafePadding(): { paddingTop: number; paddingBottom: number } {
  const insets = useSafeAreaInsets();
  return {
    paddingTop: Math.max(insets.top + spacing.sm, spacing.md),
    paddingBottom: Math.max(insets.bottom + spacing.sm, spacing.gutter),
  };
}

export function Screen({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  const { paddingTop } = useSafePadding();
  return <View style={[styles.screen, { paddingTop, backgroundColor: colors.background }]}>{children}</View>;
}

interface ScrollScreenProps {
  /** Pinned above the scrolling content. */
  header?: ReactNode;
  /** Pinned below the scrolling content. With large text it scrolls too, so that it cannot fill the screen. */
  footer?: ReactNode;
  /** The tab bar already covers the home indicator. */
  isAboveTabBar?: boolean;
  children: ReactNode;
}

export function ScrollScreen({ header, footer, isAboveTabBar = false, children }: ScrollScreenProps): ReactNode {
  const { paddingBottom } = useSafePadding();
  const { hasLargeText } = useScreenSize();
  const isFooterPinned = footer !== undefined && !hasLargeText;
  const contentPaddingBottom = isAboveTabBar || isFooterPinned ? spacing.md : paddingBottom;

  return (
    <Screen>
      {header}
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom: contentPaddingBottom }]}>
        {children}
        {!isFooterPinned && footer}
      </ScrollView>
      {isFooterPinned && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.gap, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
