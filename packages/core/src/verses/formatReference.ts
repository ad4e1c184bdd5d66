import type { Verse } from "./verse";

export function formatReference({ book, chapter, verse }: Verse): string {
  return `${book} ${chapter}:${verse}`;
}
