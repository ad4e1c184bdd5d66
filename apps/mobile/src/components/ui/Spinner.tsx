import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { spacing, useColors } from "../../theme";
import { Text } from "./Text";

export function Spinner({ label }: { label: string }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <Text variant="small" color="textSecondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: spacing.sm, padding: spacing.xl },
});
