import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { radii, spacing, useColors } from "../../src/theme";
import type { DeviceStore } from "../standIns/deviceState";
import { ControlPanel } from "./ControlPanel";

const MIN_WIDTH_FOR_PANEL = 820;

/** In a wide window, draws the app at a phone's size beside the control panel. */
export function PreviewFrame({ device, children }: { device: DeviceStore; children: ReactNode }): ReactNode {
  const colors = useColors();
  const isWide = useWindowDimensions().width >= MIN_WIDTH_FOR_PANEL;
  return (
    <View style={[styles.fill, isWide && styles.wideLayout, { backgroundColor: colors.background }]}>
      <View style={isWide ? [styles.phone, { borderColor: colors.border }] : styles.fill}>{children}</View>
      {isWide && <ControlPanel device={device} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wideLayout: { flexDirection: "row", justifyContent: "center", gap: spacing.xl, padding: spacing.md },
  phone: { width: 392, maxHeight: 846, overflow: "hidden", borderRadius: radii.artwork, borderWidth: 1 },
});
