import type { MilestoneKey } from "@lampway/core";
import { router } from "expo-router";

export function getVersePath({ date, index }: MilestoneKey): string {
  return `/verse/${date}/${index}`;
}

export function openShareSheet(verseId: string): void {
  router.navigate(`/share/${verseId}`);
}
