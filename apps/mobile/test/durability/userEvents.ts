import assert from "node:assert/strict";

import { listRecords, MOODS, PRODUCT_IDS } from "@lampway/core";

import { getTodayVerses } from "../runtimeQueries";
import { changeGoal, createModel, DAY_MS, ensureDay, hasPlus } from "./referenceModel";
import { advanceSimulation, applyStoreAnswer, type Simulation } from "./simulation";

const GOALS = [1000, 4000, 8000, 12_000];
/** Mostly monthly, so that Plus often expires. */
const WEIGHTED_PLANS = ["monthly", "monthly", "monthly", "monthly", "annual", "lifetime"] as const;
/** Larger than a plausible live reading, so the count equals the pedometer's history, which the model can compute. */
const MIN_STEP_COUNT = 111;

export function addSteps({ app, getRandomInteger }: Simulation): void {
  app.device.setState(({ stepSamples }) => ({
    stepSamples: stepSamples.filter((sample) => sample.timestampMs > Date.now() - 10 * DAY_MS),
  }));
  app.stepSource.addSteps(getRandomInteger(MIN_STEP_COUNT, 3000));
}

export async function saveMood({ app, model, pickRandom }: Simulation): Promise<void> {
  const mood = pickRandom(MOODS);
  await app.runtime.today.saveMood({ mood, note: "" });
  ensureDay(model).mood = mood;
}

export async function saveGoal({ app, model, pickRandom }: Simulation): Promise<void> {
  const goalSteps = pickRandom(GOALS);
  await app.runtime.today.saveGoal(goalSteps);
  changeGoal(model, goalSteps);
}

export async function keepVerse({ app, model, storedModel, pickRandom }: Simulation): Promise<void> {
  const verse = pickRandom(getTodayVerses(app));
  if (verse === undefined) return;
  const isConfirmed = await app.runtime.kept.keepVerse(verse, "reveal");
  model.keptVerseIds.add(verse.verseId);
  if (isConfirmed) storedModel?.keptVerseIds.add(verse.verseId);
}

export async function removeKeptVerse({ app, model, pickRandom }: Simulation): Promise<void> {
  const keptVerse = pickRandom(listRecords(app.runtime.stores.kept.getState().keptByMonth));
  if (keptVerse === undefined) return;
  await app.runtime.kept.removeKeptVerse(keptVerse);
  model.keptVerseIds.delete(keptVerse.verseId);
}

export async function openHistory({ app }: Simulation): Promise<void> {
  await app.runtime.persistence.loadAllMonths();
}

export async function buyPlan(simulation: Simulation): Promise<void> {
  const { app, pickRandom } = simulation;
  await app.runtime.purchases.buyProduct(PRODUCT_IDS[pickRandom(WEIGHTED_PLANS)]);
  if (app.device.getState().billingMode === "succeed") applyStoreAnswer(simulation);
}

function runModelWalk(model: Simulation["model"]): void {
  model.walkState = "running";
  model.walkActivityMs = Date.now();
}

export async function beginWalk({ app, model }: Simulation): Promise<void> {
  await app.runtime.walk.beginWalk();
  if (model.walkState === "none" && hasPlus(model)) runModelWalk(model);
}

export function pauseWalk({ app, model }: Simulation): void {
  app.runtime.walk.pauseWalk("user");
  if (model.walkState === "running") model.walkState = "paused";
}

export async function resumeWalk(simulation: Simulation): Promise<void> {
  const { app, model } = simulation;
  await app.runtime.walk.resumeWalk();
  if (model.walkState === "paused") runModelWalk(model);
  await advanceSimulation(simulation, app.stepSource.walkPollIntervalMs);
}

export function endWalk({ app, model }: Simulation): void {
  app.runtime.walk.endWalk();
  model.walkState = "none";
}

export async function resetAllData(simulation: Simulation): Promise<void> {
  const { app, pickRandom } = simulation;
  simulation.model.walkState = "none";
  if (app.storage.failWrites) return assert.rejects(app.runtime.resetAllData());

  const goalSteps = pickRandom(GOALS);
  await app.runtime.resetAllData();
  await app.runtime.settings.completeOnboarding(goalSteps);
  simulation.model = createModel(goalSteps);
  applyStoreAnswer(simulation);
}
