import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useScreenSize } from "../../hooks/useScreenSize";
import { spacing } from "../../theme";
import { Landscape } from "../artwork/Landscape";
import { QuarterRing } from "../artwork/QuarterRing";
import { BellIcon, FootprintsIcon, Icon, PageTitle, ShieldCheckIcon, Text } from "../ui";

const EXPLANATIONS = {
  motion: {
    palette: "dawn",
    icon: FootprintsIcon,
    progress: 0.62,
    title: "Count your steps",
    message: "Next, your phone will ask whether Lampway may read its step counter.",
    assurance: "Your steps stay on this phone. Lampway never uses your location.",
  },
  notifications: {
    palette: "sunrise",
    icon: BellIcon,
    progress: 1,
    title: "Know when a seal opens",
    message: "Lampway can let you know when a verse unseals while the app is closed.",
    assurance: "Only verses, and a daily reminder if you set one. Nothing else.",
  },
} as const;

export function PermissionExplanation({ permission }: { permission: keyof typeof EXPLANATIONS }): ReactNode {
  const { palette, icon, progress, title, message, assurance } = EXPLANATIONS[permission];
  const scale = useScreenSize().isShort ? 0.5 : 1;

  return (
    <>
      <PageTitle title={title} subtitle={message} />
      <Landscape palette={palette} scale={scale} skyClearance={48} groundClearance={72} style={styles.picture}>
        <View style={styles.ring}>
          <QuarterRing progress={progress} size={160 * scale} strokeWidth={12 * scale}>
            <Icon glyph={icon} size={56 * scale} />
          </QuarterRing>
        </View>
      </Landscape>
      <View style={styles.assurance}>
        <Icon glyph={ShieldCheckIcon} color="accentText" />
        <Text variant="small" color="textSecondary" style={styles.assuranceText}>
          {assurance}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1 },
  ring: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingTop: spacing.gap },
  assurance: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
  assuranceText: { flex: 1 },
});
