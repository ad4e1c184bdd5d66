import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme";
import { Button } from "./Button";
import { Text } from "./Text";

interface CenteredMessageProps {
  artwork: ReactNode;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** An empty, finished or failed state. Put it inside a scroll view, since large text can make it tall. */
export function CenteredMessage({ artwork, title, message, action }: CenteredMessageProps): ReactNode {
  return (
    <View style={styles.container}>
      {artwork}
      <View style={styles.text}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.gutter,
    paddingVertical: spacing.md,
  },
  text: { alignSelf: "stretch", gap: spacing.sm },
});
