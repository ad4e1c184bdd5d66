import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useScreenSize } from "../../hooks/useScreenSize";
import { FIXED_SHAPE_MAX_FONT_SCALE, sizes, spacing } from "../../theme";
import { Circle } from "./Circle";
import { Icon } from "./Icon";
import type { IconComponent } from "./icons";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

interface RoundButtonProps {
  icon: IconComponent;
  label: string;
  onPress(): void;
  isPrimary?: boolean;
  "aria-label"?: string;
}

export function RoundButton({ icon, label, onPress, isPrimary = false, ...props }: RoundButtonProps): ReactNode {
  const { isShort } = useScreenSize();
  return (
    <SpringPressable {...props} onPress={() => onPress()} style={styles.button}>
      <Circle size={isShort ? sizes.button : sizes.roundButton} color={isPrimary ? "accent" : "fill"}>
        <Icon glyph={icon} color={isPrimary ? "onAccent" : "text"} size={22} />
      </Circle>
      <Text variant="smallStrong" maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
        {label}
      </Text>
    </SpringPressable>
  );
}

export function RoundButtonRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  button: { minWidth: 72, alignItems: "center", gap: 6 },
  row: { flexDirection: "row", justifyContent: "center", gap: spacing.gutter },
});
