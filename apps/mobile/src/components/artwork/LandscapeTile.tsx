import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { ColorOverrideContext, landscapeColors, radii, type PaletteName } from "../../theme";
import { LandscapeImage } from "./LandscapeImage";

interface LandscapeTileProps {
  palette: PaletteName;
  width?: number;
  height?: number;
  /** Centred on the tile, in place of the sun. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A small landscape of a fixed size. The default is the thumbnail of a list row. */
export function LandscapeTile({ palette, width = 40, height = 40, children, style }: LandscapeTileProps): ReactNode {
  return (
    <View style={[styles.tile, { width, height }, style]}>
      <LandscapeImage
        palette={palette}
        width={width}
        height={height}
        horizonY={height - width * 0.36}
        scale={width / 280}
        sunRadius={children === undefined ? width / 10 : 0}
        hasPath={false}
      />
      <ColorOverrideContext value={landscapeColors}>{children}</ColorOverrideContext>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", overflow: "hidden", borderRadius: radii.control },
});
