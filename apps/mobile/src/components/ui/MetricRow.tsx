import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useScreenSize } from "../../hooks/useScreenSize";
import { spacing } from "../../theme";
import { Card } from "./Card";
import { Text } from "./Text";

export function MetricRow({ metrics }: { metrics: readonly { label: string; value: string }[] }): ReactNode {
  const { isNarrow } = useScreenSize();
  return (
    <View style={styles.row}>
      {metrics.map(({ label, value }) => (
        <Card key={label} accessible style={styles.tile}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text variant={isNarrow ? "bodyStrong" : "heading"}>{value}</Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: "29%", padding: spacing.gap },
});
