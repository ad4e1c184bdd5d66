import { useState, type ReactNode } from "react";
import { StyleSheet, View, type LayoutRectangle, type StyleProp, type ViewStyle } from "react-native";

import { ColorOverrideContext, landscapeColors, palettes, radii, type PaletteName } from "../../theme";
import { LandscapeImage } from "./LandscapeImage";

export interface LandscapeProps {
  palette: PaletteName;
  /** Multiplies the ridges, the sun and both clearances. */
  scale?: number;
  sunRadius?: number;
  hasPath?: boolean;
  /** The space between `children` and the horizon. The default keeps text off the bright part of the sky. */
  skyClearance?: number;
  /** The space between the horizon and `footer`. */
  groundClearance?: number;
  /** Laid out on the ground. */
  footer?: ReactNode;
  /** Laid out in the sky. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A container whose horizon follows its measured layout, so that it stays between `children` and `footer`. */
export function Landscape(props: LandscapeProps): ReactNode {
  const { palette, scale = 1, sunRadius = 30, hasPath = false, skyClearance = 104, groundClearance = 64 } = props;
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[styles.container, { backgroundColor: palettes[palette].sky[0] }, props.style]}
    >
      {layout !== null && layout.height > 0 && (
        <LandscapeImage
          palette={palette}
          width={Math.ceil(layout.width)}
          height={Math.ceil(layout.height)}
          horizonY={layout.height - footerHeight - groundClearance * scale}
          scale={scale}
          sunRadius={sunRadius * scale}
          hasPath={hasPath}
        />
      )}
      <ColorOverrideContext value={landscapeColors}>
        {props.children}
        <View style={[styles.horizon, { height: (skyClearance + groundClearance) * scale }]} />
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{props.footer}</View>
      </ColorOverrideContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden", borderRadius: radii.artwork },
  horizon: { marginTop: "auto" },
});
