import { getGoalProgress, getUnsealedVerses, getYearMonth, type DayRecord, type LocalDate } from "@lampway/core";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatDateWithWeekday } from "../../formatting/dates";
import { appendMood } from "../../formatting/labels";
import { formatCount, formatWalkDuration, formatNumber } from "../../formatting/numbers";
import { useAppStore } from "../../hooks/useAppStore";
import { useLoadedMonth } from "../../hooks/useLoadedMonth";
import { useTodayDate } from "../../hooks/useToday";
import { getVersePath } from "../../navigation";
import { selectDay } from "../../stores/daySelectors";
import { getProgressPaletteName, sizes, spacing } from "../../theme";
import { ThumbnailHeading } from "../artwork/ThumbnailHeading";
import { Banner, Card, HeadphonesIcon, Icon, Spinner, SpringPressable, Text, TriangleAlertIcon } from "../ui";
import { VerseQuote } from "../verse/VerseQuote";

function DayWalks({ date }: { date: LocalDate }): ReactNode {
  const walks = useAppStore("walks", (state) =>
    state.walksByMonth[getYearMonth(date)]?.filter((walk) => walk.date === date),
  );
  return walks?.map(({ id, durationMs, sessionSteps }) => (
    <View key={id} style={styles.walk}>
      <Icon glyph={HeadphonesIcon} color="textSecondary" size={sizes.smallIcon} />
      <Text variant="small" color="textSecondary" style={styles.walkText}>
        Guided walk · {formatWalkDuration(durationMs)} · {formatCount(sessionSteps, "step")}
      </Text>
    </View>
  ));
}

function RecordedDay({ day }: { day: DayRecord }): ReactNode {
  const isToday = day.date === useTodayDate();
  const verses = getUnsealedVerses(day);
  return (
    <Card style={styles.card}>
      <ThumbnailHeading
        palette={day.mood ?? getProgressPaletteName(getGoalProgress(day))}
        title={formatDateWithWeekday(day.date)}
        subtitle={appendMood(`${formatNumber(day.steps)} of ${formatCount(day.goalSteps, "step")}`, day.mood)}
      />
      {day.moodNote !== null && <Text color="textSecondary">{day.moodNote}</Text>}
      <DayWalks date={day.date} />
      {isToday && verses.length === 0 && (
        <Text color="textSecondary">The verses you unseal today will gather here.</Text>
      )}
      {verses.map((verse) => (
        <SpringPressable key={verse.index} onPress={() => router.navigate(getVersePath(verse))}>
          <VerseQuote verseId={verse.verseId} numberOfLines={3} />
        </SpringPressable>
      ))}
    </Card>
  );
}

export function DayDetail({ date }: { date: LocalDate }): ReactNode {
  const { status, retryLoad } = useLoadedMonth(getYearMonth(date));
  const day = useAppStore("days", (state) => selectDay(state, date));

  if (status === "loading") return <Spinner label="Opening this month…" />;
  if (status === "failed") {
    return (
      <Banner
        icon={TriangleAlertIcon}
        title="We couldn’t open this month"
        action={{ label: "Try again", onPress: retryLoad }}
      />
    );
  }
  if (day !== null) return <RecordedDay day={day} />;
  return (
    <Card>
      <ThumbnailHeading palette="night" title={formatDateWithWeekday(date)} subtitle="No steps recorded" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.gap },
  walk: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  walkText: { flex: 1 },
});
