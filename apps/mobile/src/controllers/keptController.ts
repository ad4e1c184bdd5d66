import {
  addKeptVerse,
  formatTimestamp,
  removeRecord,
  upsertRecord,
  type KeepSource,
  type KeptVerse,
  type UnsealedVerse,
  type WalkSession,
} from "@lampway/core";

import type { ControllerContext } from "./context";
import type { PersistenceController } from "./persistenceController";

/** Each call changes the stores at once, and resolves to whether the change reached storage. */
export interface KeptController {
  keepVerse(verse: UnsealedVerse, source: KeepSource): Promise<boolean>;
  keepWalkVerse(verse: UnsealedVerse, session: WalkSession): Promise<boolean>;
  removeKeptVerse(keptVerse: KeptVerse): Promise<boolean>;
  restoreKeptVerse(keptVerse: KeptVerse): Promise<boolean>;
}

export function createKeptController(
  { services, stores }: ControllerContext,
  persistence: PersistenceController,
): KeptController {
  function insertKeptVerse(keptVerse: KeptVerse): Promise<boolean> {
    stores.kept.setState(({ keptByMonth }) => ({ keptByMonth: addKeptVerse(keptByMonth, keptVerse) }));
    return persistence.saveNow();
  }

  function keepVerse({ verseId, date, mood }: UnsealedVerse, source: KeepSource): Promise<boolean> {
    services.haptics.playSuccess();
    const keptAt = formatTimestamp(services.clock.getTimeMs());
    return insertKeptVerse({ id: services.random.createUuid(), verseId, date, mood, source, keptAt });
  }

  function keepWalkVerse(verse: UnsealedVerse, session: WalkSession): Promise<boolean> {
    const updatedSession = { ...session, keptVerseId: verse.verseId };
    stores.walks.setState(({ walksByMonth }) => ({ walksByMonth: upsertRecord(walksByMonth, updatedSession, "id") }));
    return keepVerse(verse, "walk");
  }

  function removeKeptVerse(keptVerse: KeptVerse): Promise<boolean> {
    stores.kept.setState(({ keptByMonth }) => ({ keptByMonth: removeRecord(keptByMonth, keptVerse, "verseId") }));
    return persistence.saveNow();
  }

  return { keepVerse, keepWalkVerse, removeKeptVerse, restoreKeptVerse: insertKeptVerse };
}
