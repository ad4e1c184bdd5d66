import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useSafePadding } from "../../hooks/useSafePadding";
import { useScreenSize } from "../../hooks/useScreenSize";
import { spacing } from "../../theme";
import { Landscape, type LandscapeProps } from "./Landscape";
import { SkyScrollView } from "./SkyScrollView";

interface LandscapeScreenProps extends Omit<LandscapeProps, "scale" | "style"> {
  header: ReactNode;
}

export function LandscapeScreen({ header, footer, children, ...landscapeProps }: LandscapeScreenProps): ReactNode {
  const { paddingTop, paddingBottom } = useSafePadding();
  const { isShort } = useScreenSize();
  const isFocused = useIsFocused();

  return (
    <Landscape
      {...landscapeProps}
      scale={isShort ? 0.5 : 1}
      footer={<View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
      style={[styles.screen, { paddingTop }]}
    >
      {isFocused && <StatusBar style="light" />}
      {header}
      <SkyScrollView>{children}</SkyScrollView>
    </Landscape>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, borderRadius: 0 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter },
});
