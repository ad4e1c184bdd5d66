import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useRestorePurchases } from "../../hooks/useRestorePurchases";
import { sizes } from "../../theme";
import { SpringPressable, Text } from "../ui";

function TextButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <SpringPressable onPress={onPress} style={styles.button}>
      <Text variant="smallStrong">{label}</Text>
    </SpringPressable>
  );
}

export function StoreLinks({ onRestoreMessage }: { onRestoreMessage(message: string): void }): ReactNode {
  const { isRestoring, restorePurchases } = useRestorePurchases(onRestoreMessage);
  return (
    <View style={styles.row}>
      <TextButton label={isRestoring ? "Checking…" : "Restore purchases"} onPress={restorePurchases} />
      <TextButton label="Terms" onPress={() => router.navigate("/terms")} />
      <TextButton label="Privacy" onPress={() => router.navigate("/privacy")} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", marginVertical: -6 },
  button: { minHeight: sizes.touchTarget, justifyContent: "center", paddingHorizontal: 10 },
});
