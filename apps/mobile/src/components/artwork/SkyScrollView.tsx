import { createContext, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import type { TextBox } from "../../formatting/scriptureLayout";
import { spacing } from "../../theme";

const HORIZONTAL_PADDING = spacing.gutter;
const UNMEASURED_SIZE: TextBox = { width: 320, height: 360 };

/** The room that the content has without scrolling. */
export const SkySizeContext = createContext(UNMEASURED_SIZE);

interface SkyScrollViewProps {
  isFocusable?: boolean;
  children: ReactNode;
}

/** Centres its content in a landscape's sky, and scrolls it when it is too tall. */
export function SkyScrollView({ isFocusable = true, children }: SkyScrollViewProps): ReactNode {
  const [size, setSize] = useState(UNMEASURED_SIZE);
  return (
    <ScrollView
      tabIndex={isFocusable ? 0 : -1}
      persistentScrollbar
      indicatorStyle="white"
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width - 2 * HORIZONTAL_PADDING, height: layout.height })
      }
      contentContainerStyle={styles.sky}
    >
      <SkySizeContext value={size}>{children}</SkySizeContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sky: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: HORIZONTAL_PADDING,
  },
});
