import type { ReactNode } from "react";

import { sizes, type Colors } from "../../theme";
import { Circle } from "./Circle";
import { Icon } from "./Icon";
import type { IconComponent } from "./icons";
import { SpringPressable, type SpringPressableProps } from "./SpringPressable";

interface IconButtonProps extends SpringPressableProps {
  icon: IconComponent;
  label: string;
  size?: number;
  background?: keyof Colors;
  isFilled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, size = sizes.touchTarget, background = "fill", isFilled, ...pressableProps } = props;
  return (
    <SpringPressable aria-label={label} {...pressableProps}>
      <Circle size={size} color={background}>
        <Icon glyph={icon} isFilled={isFilled} size={isFilled ? sizes.smallIcon : sizes.icon} />
      </Circle>
    </SpringPressable>
  );
}
