import type { ReactNode } from "react";
import { View } from "react-native";

import { sizes, useColors, type Colors } from "../../theme";
import type { IconComponent } from "./icons";

interface IconProps {
  glyph: IconComponent;
  color?: keyof Colors;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ glyph: Glyph, color = "text", size = sizes.icon, isFilled = false }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={isFilled ? colors[color] : "none"} size={size} />
    </View>
  );
}
