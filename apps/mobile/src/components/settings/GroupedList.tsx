import { Children, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { radii, sizes, spacing, useColors } from "../../theme";
import { Card, ChevronRightIcon, Icon, Text, type IconComponent } from "../ui";

interface RowProps {
  icon: IconComponent;
  label: string;
  isDestructive?: boolean;
}

export function ListGroup({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <View style={styles.group}>
      <Text variant="label" color="textSecondary" role="heading" style={styles.groupTitle}>
        {title}
      </Text>
      <Card style={styles.card}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && <View style={[styles.separator, { backgroundColor: colors.border }]} />}
            {row}
          </>
        ))}
      </Card>
    </View>
  );
}

/** A row whose `children`, a value or a control, move below the label when both do not fit on one line. */
export function ListRow({ icon, label, isDestructive, children }: RowProps & { children: ReactNode }): ReactNode {
  const colors = useColors();
  const color = isDestructive ? "danger" : "text";
  return (
    <View style={styles.row}>
      <View style={[styles.iconFrame, { backgroundColor: colors.fill }]}>
        <Icon glyph={icon} color={color} size={18} />
      </View>
      <View style={styles.rowContent}>
        <Text color={color} style={styles.text}>
          {label}
        </Text>
        {children}
      </View>
    </View>
  );
}

export function LinkRow({ value, onPress, ...rowProps }: RowProps & { value?: string; onPress(): void }): ReactNode {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={value === undefined ? rowProps.label : `${rowProps.label}, ${value}`}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && { backgroundColor: colors.fill }]}
    >
      <View style={styles.linkContent}>
        <ListRow {...rowProps}>
          {value !== undefined && (
            <Text color="textSecondary" style={styles.text}>
              {value}
            </Text>
          )}
        </ListRow>
      </View>
      <Icon glyph={ChevronRightIcon} color="textSecondary" size={sizes.smallIcon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6, marginTop: spacing.xs },
  groupTitle: { marginLeft: spacing.xs },
  card: { padding: 0, overflow: "hidden" },
  separator: { height: 1, marginHorizontal: spacing.gap },
  row: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.xs,
  },
  iconFrame: { width: 32, height: 32, alignItems: "center", justifyContent: "center", borderRadius: radii.control - 3 },
  rowContent: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
  link: { flexDirection: "row", alignItems: "center", paddingRight: spacing.gap },
  linkContent: { flex: 1, marginRight: -spacing.sm },
});
