import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { radii, useColors } from "../../theme";

export function PageDots({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }): ReactNode {
  const colors = useColors();
  const currentStyle = { width: 22, backgroundColor: colors.accent };
  return (
    <View accessible role="img" aria-label={`Page ${pageIndex + 1} of ${pageCount}`} style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === pageIndex ? currentStyle : { backgroundColor: colors.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: 6, paddingBottom: 6 },
  dot: { width: 6, height: 6, borderRadius: radii.full },
});
