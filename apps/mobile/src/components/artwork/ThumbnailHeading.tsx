import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing, type PaletteName } from "../../theme";
import { LandscapeTile } from "./LandscapeTile";
import { Text } from "../ui";

interface ThumbnailHeadingProps {
  palette: PaletteName;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
}

export function ThumbnailHeading({ palette, title, subtitle, trailing }: ThumbnailHeadingProps): ReactNode {
  return (
    <View style={styles.row}>
      <LandscapeTile palette={palette} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  text: { flex: 1 },
});
