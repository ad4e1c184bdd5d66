import {
  formatSpeech,
  getUnsealedVerses,
  listRecords,
  type DayRecord,
  type Streak,
  type Tier,
  type UnsealedVerse,
  type UserRecords,
} from "@lampway/core";

import type { DeviceEventType } from "../dev/standIns/eventLog";
import { selectStreak, selectToday } from "../src/stores/daySelectors";
import { getCurrentLibrary } from "../src/stores/storeQueries";
import type { TestProcess } from "./testRuntime";

const AUDIO_EVENT_TYPES: DeviceEventType[] = ["audioDuck", "chime", "speechStart", "speechEnd", "audioRestore"];

export function getToday(app: TestProcess): DayRecord {
  return selectToday(app.runtime.stores.days.getState())!;
}

export function getTodayVerses(app: TestProcess): UnsealedVerse[] {
  return getUnsealedVerses(getToday(app));
}

export function getCurrentStreak(app: TestProcess): Streak {
  return selectStreak(app.runtime.stores.days.getState());
}

export function getCurrentTier(app: TestProcess): Tier {
  return app.runtime.stores.entitlement.getState().tier;
}

export async function loadAllRecords({ runtime: { persistence, stores } }: TestProcess): Promise<UserRecords> {
  await persistence.loadAllMonths();
  return {
    days: listRecords(stores.days.getState().daysByMonth),
    keptVerses: listRecords(stores.kept.getState().keptByMonth),
    walks: listRecords(stores.walks.getState().walksByMonth),
  };
}

export function listEventTexts(app: TestProcess, type: DeviceEventType): (string | undefined)[] {
  return app.log
    .getEvents()
    .filter((event) => event.type === type)
    .map((event) => event.text);
}

/** Returns the index of today's milestone for each utterance that started, and undefined for any other text. */
export function listSpokenIndexes(app: TestProcess): (number | undefined)[] {
  const { getVerse } = getCurrentLibrary(app.runtime.stores);
  return listEventTexts(app, "speechStart").map(
    (text) => getToday(app).milestones.find(({ verseId }) => formatSpeech(getVerse(verseId)) === text)?.index,
  );
}

/** Returns each audio event as [milliseconds since the first one, type]. */
export function getAudioTimeline(app: TestProcess): [number, DeviceEventType][] {
  const events = app.log.getEvents().filter((event) => AUDIO_EVENT_TYPES.includes(event.type));
  return events.map((event) => [event.timestampMs - events[0]!.timestampMs, event.type]);
}
