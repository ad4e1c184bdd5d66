import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

import { useScreenSize } from "../../hooks/useScreenSize";
import { getMaxFontScale, narrowTextStyles, textStyles, useColors, type Colors, type TextVariant } from "../../theme";

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  align?: "center";
}

export function Text({ variant = "body", color = "text", align, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const { isNarrow } = useScreenSize();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        textStyles[variant],
        isNarrow && narrowTextStyles[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...props}
    />
  );
}
