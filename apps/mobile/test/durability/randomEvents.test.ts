import { it } from "vitest";

import { installFakeTime } from "../fakeTime";
import * as deviceEvents from "./deviceEvents";
import { checkInvariants } from "./invariants";
import { advanceSimulation, startSimulation } from "./simulation";
import * as userEvents from "./userEvents";

installFakeTime();

const EVENT_COUNT = Number(process.env.DURABILITY_EVENT_COUNT ?? 3000);
const SEED = Number(process.env.DURABILITY_SEED ?? 1);

const EVENT_WEIGHTS = [
  [userEvents.addSteps, 220],
  [userEvents.saveMood, 50],
  [userEvents.saveGoal, 30],
  [userEvents.keepVerse, 60],
  [userEvents.removeKeptVerse, 15],
  [userEvents.openHistory, 10],
  [userEvents.buyPlan, 15],
  [userEvents.beginWalk, 40],
  [userEvents.pauseWalk, 10],
  [userEvents.resumeWalk, 40],
  [userEvents.endWalk, 20],
  [userEvents.resetAllData, 2],
  [deviceEvents.addStepsInBackground, 60],
  [deviceEvents.waitInForeground, 40],
  [deviceEvents.skipHours, 120],
  [deviceEvents.skipDays, 25],
  [deviceEvents.setClockBack, 15],
  [deviceEvents.changeTimeZone, 15],
  [deviceEvents.setBillingMode, 10],
  [deviceEvents.refundPurchase, 5],
  [deviceEvents.disableWrites, 15],
  [deviceEvents.enableWrites, 40],
  [deviceEvents.killProcess, 40],
];
const WEIGHTED_EVENTS = EVENT_WEIGHTS.flatMap(([runEvent, weight]) => Array(weight).fill(runEvent));

it(`matches the reference model for ${EVENT_COUNT} random events with seed ${SEED}`, { timeout: 0 }, async () => {
  const simulation = await startSimulation(SEED);

  for (let eventIndex = 0; eventIndex < EVENT_COUNT; eventIndex += 1) {
    const runEvent = simulation.pickRandom(WEIGHTED_EVENTS);
    try {
      await runEvent(simulation);
      // The model must see the event's result on its own date, and the next second can cross midnight.
      await advanceSimulation(simulation);
      await advanceSimulation(simulation, 1000);
      checkInvariants(simulation);
    } catch (cause) {
      throw new Error(`Event ${eventIndex} (${runEvent.name}) failed at ${new Date()}`, { cause });
    }
  }
});
