import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { radii, sizes, spacing, useColors, type Colors } from "../../theme";
import { Icon } from "./Icon";
import type { IconComponent } from "./icons";
import { SpringPressable } from "./SpringPressable";
import { Text } from "./Text";

type ButtonVariant = "primary" | "secondary" | "danger" | "plain";

const VARIANT_COLORS: Record<ButtonVariant, { text: keyof Colors; background?: keyof Colors; border?: keyof Colors }> =
  {
    primary: { text: "onAccent", background: "accent", border: "accent" },
    secondary: { text: "text", background: "surface", border: "border" },
    danger: { text: "surface", background: "danger", border: "danger" },
    plain: { text: "text" },
  };

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconComponent;
  disabled?: boolean;
  isBusy?: boolean;
  "aria-label"?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = "primary", icon, isBusy, style, ...props }: ButtonProps): ReactNode {
  const colors = useColors();
  const { text, background, border } = VARIANT_COLORS[variant];
  const colorStyle = {
    backgroundColor: background ? colors[background] : "transparent",
    borderColor: border ? colors[border] : "transparent",
  };

  return (
    <SpringPressable
      {...props}
      aria-busy={isBusy}
      onPress={isBusy ? null : () => onPress()}
      style={[styles.button, variant === "plain" && styles.plainButton, colorStyle, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon glyph={icon} color={text} size={18} />
      )}
      <Text variant="bodyStrong" color={text} align="center" style={styles.label}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  plainButton: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
