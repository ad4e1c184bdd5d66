import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { radii, spacing, useColors } from "../../theme";
import {
  BookmarkIcon,
  FootprintsIcon,
  GalleryHorizontalEndIcon,
  Icon,
  SettingsIcon,
  SpringPressable,
  Text,
} from "../ui";

/** iOS has no trait for the "tab" role, so VoiceOver would not say that a tab can be pressed. */
export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const TABS = [
  { routeName: "index", label: "Today", icon: FootprintsIcon },
  { routeName: "deck", label: "Deck", icon: GalleryHorizontalEndIcon },
  { routeName: "kept", label: "Kept", icon: BookmarkIcon },
  { routeName: "settings", label: "Settings", icon: SettingsIcon },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const selectedRouteName = state.routes[state.index]?.name;
  const paddingBottom = Math.max(insets.bottom, spacing.sm);

  return (
    <View
      role="tablist"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom }]}
    >
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = routeName === selectedRouteName;
        return (
          <SpringPressable
            key={routeName}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <View style={[styles.indicator, { backgroundColor: isSelected ? colors.accentTint : colors.surface }]}>
              <Icon glyph={icon} color={isSelected ? "accentText" : "textSecondary"} />
            </View>
            <Text variant="caption" color={isSelected ? "text" : "textSecondary"}>
              {label}
            </Text>
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingHorizontal: spacing.sm, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.sm },
  indicator: { width: 56, height: 30, alignItems: "center", justifyContent: "center", borderRadius: radii.full },
});
