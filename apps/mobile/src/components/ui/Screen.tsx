import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { useSafePadding } from "../../hooks/useSafePadding";
import { useScreenSize } from "../../hooks/useScreenSize";
import { spacing, useColors } from "../../theme";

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
