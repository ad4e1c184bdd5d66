import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MOOD_LABELS } from "../../formatting/labels";
import { useAppStore } from "../../hooks/useAppStore";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useShowToast } from "../../hooks/useShowToast";
import { useToday } from "../../hooks/useToday";
import { useRuntime } from "../../providers/RuntimeProvider";
import { spacing } from "../../theme";
import { MOOD_ICONS } from "../mood/moodIcons";
import { Button, HeadphonesIcon, PlusIcon } from "../ui";

function MoodButton(): ReactNode {
  const mood = useToday((today) => today.mood);
  const appearance =
    mood === null
      ? { label: "Add mood", icon: PlusIcon }
      : { label: MOOD_LABELS[mood], icon: MOOD_ICONS[mood], "aria-label": `Today’s mood: ${MOOD_LABELS[mood]}` };
  return (
    <Button {...appearance} variant="secondary" onPress={() => router.navigate("/mood")} style={styles.moodButton} />
  );
}

function WalkButton(): ReactNode {
  const { walk } = useRuntime();
  const hasActiveWalk = useAppStore("walks", (state) => state.activeWalk !== null);
  const showToast = useShowToast();
  const { isNarrow } = useScreenSize();
  const [isStarting, setIsStarting] = useState(false);

  async function openWalk(): Promise<void> {
    setIsStarting(true);
    const result = await walk.beginWalk();
    setIsStarting(false);
    if (result === "needsSteps") showToast("A guided walk needs your phone to count steps.");
    else router.navigate(result === "started" ? "/walk" : "/upgrade");
  }

  return (
    <Button
      label={hasActiveWalk ? "Return to walk" : "Start guided walk"}
      icon={isNarrow ? undefined : HeadphonesIcon}
      isBusy={isStarting}
      onPress={openWalk}
      style={styles.walkButton}
    />
  );
}

export function TodayActions(): ReactNode {
  return (
    <View style={styles.row}>
      <MoodButton />
      <WalkButton />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  moodButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
  walkButton: { flexGrow: 3, paddingHorizontal: spacing.sm },
});
