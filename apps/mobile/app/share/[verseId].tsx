import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ShareSheet } from "../../src/components/share/ShareSheet";
import { ReturnToToday } from "../../src/components/shell/ReturnToToday";
import { useKeptVerse, useUnsealedVerses } from "../../src/hooks/useVerses";

export default function ShareRoute(): ReactNode {
  const { verseId } = useLocalSearchParams<{ verseId: string }>();
  const keptVerse = useKeptVerse(verseId);
  // A link can name any verse, and only one that has unsealed may be shown.
  const verse = useUnsealedVerses().find((unsealedVerse) => unsealedVerse.verseId === verseId) ?? keptVerse;
  return verse ? <ShareSheet verseId={verseId} mood={verse.mood} /> : <ReturnToToday />;
}
