import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, useColors, type Colors } from "../../theme";

interface CircleProps {
  size: number;
  color: keyof Colors;
  children?: ReactNode;
}

export function Circle({ size, color, children }: CircleProps): ReactNode {
  const colors = useColors();
  return <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[color] }]}>{children}</View>;
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
});
