import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { ColorOverrideContext, darkColors, radii, sizes, spacing } from "../../theme";
import { IconButton } from "./IconButton";
import { XIcon } from "./icons";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

interface ToastBarProps {
  message: string;
  action?: { label: string; onPress(): void };
  onDismiss(): void;
}

export function ToastBar({ message, action, onDismiss }: ToastBarProps): ReactNode {
  useAnnouncement(message);

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <ColorOverrideContext value={darkColors}>
      <Animated.View entering={FadeIn} role="alert" style={styles.toast}>
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
        {action && (
          <SpringPressable onPress={runAction} style={styles.action}>
            <Text variant="bodyStrong" color="accentText">
              {action.label}
            </Text>
          </SpringPressable>
        )}
        <IconButton icon={XIcon} label="Dismiss" onPress={onDismiss} />
      </Animated.View>
    </ColorOverrideContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: darkColors.fill,
    boxShadow: "0 6px 20px rgba(0, 0, 0, 0.3)",
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { maxWidth: "45%", minHeight: sizes.touchTarget, justifyContent: "center", paddingLeft: spacing.gap },
});
