import { memo, useId, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";

import { createLandscapeSvg, type LandscapeOptions } from "../../artwork/landscapeSvg";
import { palettes, type PaletteName } from "../../theme";

interface LandscapeImageProps extends Omit<LandscapeOptions, "palette" | "idPrefix"> {
  palette: PaletteName;
}

/** Drawn behind its siblings, from the top left corner of its parent. */
export const LandscapeImage = memo(function LandscapeImage({ palette, ...options }: LandscapeImageProps): ReactNode {
  const idPrefix = useId();
  return (
    <View aria-hidden style={styles.image}>
      <SvgXml xml={createLandscapeSvg({ ...options, palette: palettes[palette], idPrefix })} />
    </View>
  );
});

const styles = StyleSheet.create({
  image: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});
