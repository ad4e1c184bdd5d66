import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { spacing } from "../../theme";
import { Button } from "./Button";
import { Card } from "./Card";
import { Icon } from "./Icon";
import type { IconComponent } from "./icons";
import { Text } from "./Text";

interface BannerProps {
  icon: IconComponent;
  title: string;
  message?: string;
  action?: { label: string; onPress(): void };
}

export function Banner({ icon, title, message, action }: BannerProps): ReactNode {
  useAnnouncement(title);
  return (
    <Card isHighlighted style={styles.banner}>
      <View style={styles.row}>
        <Icon glyph={icon} color="accentText" />
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {message !== undefined && (
            <Text variant="small" color="textSecondary">
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.gap },
  row: { flexDirection: "row", gap: spacing.gap },
  text: { flex: 1, gap: 2 },
});
