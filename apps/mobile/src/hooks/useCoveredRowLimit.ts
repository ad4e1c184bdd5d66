import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

const ROWS_BELOW_VIEWPORT = 8;

interface CoveredRowLimit {
  rowLimit: number;
  onViewableItemsChanged(change: { viewableItems: { index: number | null }[] }): void;
}

/**
 * Returns how many rows to give a list. The rows of a covered screen can measure 0 high, and FlashList then mounts
 * every one to fill its viewport, so while the screen is covered the list ends just below the visible rows.
 */
export function useCoveredRowLimit(): CoveredRowLimit {
  const [rowLimit, setRowLimit] = useState(ROWS_BELOW_VIEWPORT);
  const lastVisibleIndexRef = useRef(0);

  useFocusEffect(
    useCallback(() => {
      setRowLimit(Infinity);
      return () => setRowLimit(lastVisibleIndexRef.current + ROWS_BELOW_VIEWPORT);
    }, []),
  );

  return {
    rowLimit,
    onViewableItemsChanged({ viewableItems }) {
      lastVisibleIndexRef.current = viewableItems.at(-1)?.index ?? lastVisibleIndexRef.current;
    },
  };
}
