import { matchesSearch, MOODS, type KeptVerse, type Mood } from "@lampway/core";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { formatCount } from "../../formatting/numbers";
import { useCoveredRowLimit } from "../../hooks/useCoveredRowLimit";
import { useVerseLibrary } from "../../hooks/useVerses";
import { spacing } from "../../theme";
import { CenteredMessage, Circle, Icon, PageTitle, Screen, SearchIcon } from "../ui";
import { KeptRow } from "./KeptRow";
import { MoodFilter } from "./MoodFilter";
import { SearchField } from "./SearchField";

interface Filter {
  query: string;
  mood: Mood | null;
}

const EMPTY_FILTER: Filter = { query: "", mood: null };

export function KeptList({ keptVerses }: { keptVerses: readonly KeptVerse[] }): ReactNode {
  const library = useVerseLibrary();
  const listRef = useRef<FlashListRef<KeptVerse>>(null);
  const { rowLimit, onViewableItemsChanged } = useCoveredRowLimit();
  const [filter, setFilter] = useState(EMPTY_FILTER);

  const moods = MOODS.filter((mood) => mood === filter.mood || keptVerses.some((keptVerse) => keptVerse.mood === mood));
  const matchingVerses = keptVerses.filter(
    ({ mood, verseId }) =>
      (filter.mood === null || mood === filter.mood) && matchesSearch(library.getVerse(verseId), filter.query),
  );

  function applyFilter(changes: Partial<Filter>): void {
    setFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen>
      <View style={[styles.header, moods.length === 0 && styles.headerWithoutFilter]}>
        <PageTitle overline={formatCount(keptVerses.length, "verse")} title="Kept" />
        <SearchField value={filter.query} onChange={(query) => applyFilter({ query })} />
      </View>
      {moods.length > 0 && <MoodFilter moods={moods} value={filter.mood} onChange={(mood) => applyFilter({ mood })} />}
      <FlashList
        ref={listRef}
        data={matchingVerses.slice(0, rowLimit)}
        onViewableItemsChanged={onViewableItemsChanged}
        keyExtractor={(keptVerse) => keptVerse.verseId}
        renderItem={({ item }) => <KeptRow keptVerse={item} />}
        // Anchoring would leave a newly kept verse scrolled out of view above the first row.
        maintainVisibleContentPosition={{ disabled: true }}
        // Edge-to-edge Android does not resize for the keyboard, so scrolling dismisses it to uncover the last rows.
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <View style={styles.header}>
            <CenteredMessage
              artwork={
                <Circle size={64} color="accentTint">
                  <Icon glyph={SearchIcon} color="accentText" size={26} />
                </Circle>
              }
              title="No verses match"
              message="Try another word, or a reference like Psalm 23."
              action={{ label: "Show all verses", onPress: () => applyFilter(EMPTY_FILTER) }}
            />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.gap, paddingHorizontal: spacing.gutter },
  headerWithoutFilter: { paddingBottom: spacing.gap },
});
