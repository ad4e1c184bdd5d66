import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { FIXED_SHAPE_MAX_FONT_SCALE, sizes, spacing } from "../../theme";
import { IconButton } from "./IconButton";
import { ChevronDownIcon, ChevronLeftIcon, XIcon } from "./icons";
import { Text } from "./Text";

const ACTIONS = {
  back: { icon: ChevronLeftIcon, label: "Back" },
  close: { icon: XIcon, label: "Close" },
  minimize: { icon: ChevronDownIcon, label: "Back to Today" },
};

interface NavigationBarProps {
  action: keyof typeof ACTIONS;
  onPress(): void;
  title?: string;
}

export function NavigationBar({ action, onPress, title }: NavigationBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <IconButton {...ACTIONS[action]} onPress={onPress} />
      {title !== undefined && (
        <Text
          variant="label"
          color="textSecondary"
          align="center"
          role="heading"
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "center", paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  title: { flex: 1, marginRight: sizes.touchTarget, fontVariant: ["tabular-nums"] },
});
