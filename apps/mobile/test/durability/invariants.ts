import assert from "node:assert/strict";

import { formatReference, formatSpeech, getUnsealedVerses, listRecords, type DayRecord } from "@lampway/core";
import { library } from "@lampway/core/test";

import { getCurrentStreak, listEventTexts } from "../runtimeQueries";
import { DAY_MS, formatDayNumber, getModelStreak, type ModelDay } from "./referenceModel";
import type { Simulation } from "./simulation";

const FAILING_OPERATIONS = ["writeState", "billing.currentEntitlement", "billing.buy"];
const VERSE_IDS_BY_SPEECH = new Map(library.verses.map((verse) => [formatSpeech(verse), verse.id]));
const VERSE_IDS_BY_REFERENCE = new Map(library.verses.map((verse) => [formatReference(verse), verse.id]));

function checkDay(day: DayRecord, modelDay: ModelDay | undefined): void {
  assert.ok(modelDay, "The app has a day that the model lacks");
  const verseIds = getUnsealedVerses(day).map((verse) => verse.verseId);
  modelDay.verseIds.push(...verseIds.slice(modelDay.verseIds.length));
  assert.equal(day.steps, modelDay.steps);
  assert.equal(day.goalSteps, modelDay.goalSteps);
  assert.equal(day.goalMet, modelDay.steps >= modelDay.goalSteps);
  assert.equal(day.mood, modelDay.mood);
  assert.equal(verseIds.length, modelDay.unsealedCount);
  verseIds.forEach((verseId, index) => assert.equal(verseId, modelDay.verseIds[index]));
}

/** The model's counts never fall and its unsealed verses never change, so equality proves both of the app. */
function checkLoadedDays({ app, model }: Simulation): void {
  const { daysByMonth, unloadedMonths, todayDate } = app.runtime.stores.days.getState();
  const days = Object.values(daysByMonth).flat();
  assert.equal(todayDate, formatDayNumber(model.today));
  if (unloadedMonths.length === 0) assert.equal(days.length, model.days.size);
  days.forEach((day) => checkDay(day, model.days.get(Date.parse(day.date) / DAY_MS)));
}

function checkNoVerseLeaked({ app, model }: Simulation): void {
  const widgetVerses = listEventTexts(app, "widget").flatMap((text) => JSON.parse(text!)?.verse ?? []);
  const exposedIds = [
    ...listEventTexts(app, "speechStart").map((text) => VERSE_IDS_BY_SPEECH.get(text!)!),
    ...widgetVerses.map((verse) => VERSE_IDS_BY_REFERENCE.get(verse.reference)!),
    ...app.runtime.stores.days
      .getState()
      .pastSummary.unsealedVerses.slice(0, 1)
      .map((verse) => verse.verseId),
  ];
  const modelDays = [...model.days.values()];
  const leakedIds = exposedIds.filter((verseId) => !modelDays.findLast((day) => day.verseIds.includes(verseId)));
  assert.deepEqual(leakedIds, []);
  app.log.clearEvents();
}

export function checkInvariants(simulation: Simulation): void {
  const { app, model } = simulation;
  checkLoadedDays(simulation);
  checkNoVerseLeaked(simulation);
  assert.deepEqual(getCurrentStreak(app), getModelStreak(model));

  const keptVerseIds = listRecords(app.runtime.stores.kept.getState().keptByMonth).map((kept) => kept.verseId);
  assert.deepEqual(keptVerseIds.sort(), [...model.keptVerseIds].sort());

  const unexpectedErrors = app.loggedErrors
    .splice(0)
    .filter(({ operation }) => !FAILING_OPERATIONS.includes(operation));
  assert.deepEqual(unexpectedErrors, []);
  assert.equal(app.runtime.stores.status.getState().hasDamageNotice, false);
}
