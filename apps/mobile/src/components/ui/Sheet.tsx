import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { useBackButton } from "../../hooks/useBackButton";
import { useSafePadding } from "../../hooks/useSafePadding";
import { useScreenSize } from "../../hooks/useScreenSize";
import { radii, spacing, useColors } from "../../theme";
import { IconButton } from "./IconButton";
import { XIcon } from "./icons";
import { Text } from "./Text";

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called by the close button, the backdrop, Android's back button and a downward swipe. */
  onClose(): void;
  /** Pass false when `onClose` may leave the sheet open, since a swipe has already moved it off the screen. */
  canSwipeDown?: boolean;
  /** Pass false when the content has a vertical gesture of its own. Changing it remounts the content. */
  isDraggable?: boolean;
  children: ReactNode;
}

/** The library's own background is an "adjustable" accessibility element that has no actions. */
function SheetBackground(): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.background, { backgroundColor: colors.surface }]}>
      <View style={[styles.grabber, { backgroundColor: colors.border }]} />
    </View>
  );
}

/** Fills its parent, which is a whole screen. It is open for as long as it is mounted. */
export function Sheet({
  title,
  subtitle,
  onClose,
  canSwipeDown = true,
  isDraggable = true,
  children,
}: SheetProps): ReactNode {
  const { paddingTop, paddingBottom } = useSafePadding();
  const { isShort } = useScreenSize();
  useBackButton(onClose);

  return (
    <View role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} style={styles.container}>
      <Pressable accessible={false} aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        android_keyboardInputMode="adjustPan"
        backgroundComponent={SheetBackground}
        enableContentPanningGesture={isDraggable}
        enableOverDrag={false}
        overDragResistanceFactor={0}
        enablePanDownToClose={canSwipeDown}
        handleComponent={null}
        keyboardBlurBehavior="restore"
        onClose={onClose}
        topInset={paddingTop}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom, gap: isShort ? spacing.sm : spacing.md }]}>
            <View>
              <View style={styles.titleRow}>
                <Text variant="title" role="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon={XIcon} label="Close" onPress={onClose} />
              </View>
              {subtitle !== undefined && (
                <Text variant={isShort ? "small" : "body"} color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", inset: 0, overflow: "hidden" },
  backdrop: { position: "absolute", inset: 0, backgroundColor: "rgba(0, 0, 0, 0.5)" },
  background: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    borderTopLeftRadius: radii.artwork,
    borderTopRightRadius: radii.artwork,
  },
  grabber: { width: 36, height: 5, marginTop: spacing.sm, borderRadius: radii.full },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.gutter },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1 },
});
