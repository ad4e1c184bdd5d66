import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { KeptDetail } from "../../src/components/kept/KeptDetail";
import { ReturnToToday } from "../../src/components/shell/ReturnToToday";
import { useKeptVerse } from "../../src/hooks/useVerses";

export default function KeptVerseRoute(): ReactNode {
  const { verseId } = useLocalSearchParams<{ verseId: string }>();
  // Held in state, so that the screen keeps its content while it closes after Remove.
  const [keptVerse] = useState(useKeptVerse(verseId));
  return keptVerse ? <KeptDetail keptVerse={keptVerse} /> : <ReturnToToday />;
}
