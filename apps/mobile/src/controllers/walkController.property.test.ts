import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { SPEECH_MODES } from "../../dev/standIns/deviceState";
import { advanceTime, delayCalls, installFakeTime, restartFakeTime } from "../../test/fakeTime";
import { launchWalk } from "../../test/runtimeActions";
import { getAudioTimeline, getTodayVerses } from "../../test/runtimeQueries";

installFakeTime();

const ACTIONS = {
  beginWalk: (app) => app.runtime.walk.beginWalk(),
  pauseWalk: (app) => app.runtime.walk.pauseWalk("user"),
  resumeWalk: (app) => app.runtime.walk.resumeWalk(),
  endWalk: (app) => app.runtime.walk.endWalk(),
  passQuarter: (app) => app.stepSource.addSteps(2000),
  startCall: (app) => app.audioSession.emitInterruption("interruption"),
  toggleForeground: (app) => app.appLifecycle.setInForeground(!app.appLifecycle.isInForeground()),
  tapVerse: (app) => app.runtime.playback.playVerse(getTodayVerses(app)[0]),
  tapNotification: (app) => app.notifier.tapNotification("milestone_2027-01-09_1"),
  playSample: (app) => app.runtime.playback.playSample(),
  stopPlayback: (app) => app.runtime.playback.stopPlayback(),
  revokePlus: (app) => app.billing.revokePurchase(),
  resetAllData: (app) => app.runtime.resetAllData(),
};
const EXIT_ACTION_NAMES = ["pauseWalk", "endWalk", "startCall", "resetAllData"];

const DELAYED_METHODS = [
  ["audioSession", "duckOtherAudio"],
  ["audioSession", "restoreOtherAudio"],
  ["audioSession", "startBackgroundSession"],
  ["audioSession", "stopBackgroundSession"],
  ["audioSession", "getOutputVolume"],
  ["speechEngine", "stop"],
  ["stepSource", "queryStepCount"],
  ["storage", "setItem"],
];

const walkScript = fc.record({
  latenciesMs: fc.tuple(...DELAYED_METHODS.map(() => fc.constantFrom(0, 20, 300, 1500))),
  events: fc.array(
    fc.record({
      actionName: fc.constantFrom(...Object.keys(ACTIONS).filter((name) => name !== "resetAllData")),
      speechMode: fc.oneof(fc.constant("succeed"), fc.constantFrom(...SPEECH_MODES)),
      waitMs: fc.constantFrom(0, 1, 400, 1000, 5000, 11_000, 30_000),
    }),
    { maxLength: 25, size: "max" },
  ),
});

async function runWalkScript({ latenciesMs, events }) {
  restartFakeTime();
  const app = await launchWalk({ device: { stepSamples: [{ timestampMs: Date.now(), stepCount: 2000 }] } });
  DELAYED_METHODS.forEach(([serviceName, methodName], index) => {
    if (latenciesMs[index] > 0) delayCalls(app[serviceName], methodName, latenciesMs[index]);
  });
  for (const { actionName, speechMode, waitMs } of events) {
    app.device.setState({ speechMode });
    ACTIONS[actionName](app);
    if (waitMs > 0) await advanceTime(waitMs);
  }
  // Long enough for a start of a walk that is waiting behind slow calls.
  await advanceTime(20_000);
  return app;
}

function getMaxConcurrentUtterances(app) {
  let activeCount = 0;
  const deltas = { speechStart: 1, speechEnd: -1 };
  return Math.max(0, ...getAudioTimeline(app).map(([, type]) => (activeCount += deltas[type] ?? 0)));
}

describe("random walk events", () => {
  const RUN_OPTIONS = { seed: 1, numRuns: 100 };

  it("never overlap two utterances", async () => {
    const property = fc.asyncProperty(walkScript, async (script) => {
      expect(getMaxConcurrentUtterances(await runWalkScript(script))).toBeLessThanOrEqual(1);
    });

    await fc.assert(property, RUN_OPTIONS);
  });

  it("restore other audio once every quarter has played", async () => {
    const property = fc.asyncProperty(walkScript, async (script) => {
      const app = await runWalkScript(script);

      await advanceTime(200_000);

      expect(app.audioSession.isDucking()).toBe(false);
    });

    await fc.assert(property, RUN_OPTIONS);
  });

  it("release all audio on every exit path", async () => {
    const property = fc.asyncProperty(walkScript, fc.constantFrom(...EXIT_ACTION_NAMES), async (script, exitName) => {
      const app = await runWalkScript(script);

      ACTIONS[exitName](app);
      await advanceTime(60_000);

      expect([app.audioSession.isDucking(), app.audioSession.hasBackgroundSession()]).toEqual([false, false]);
    });

    await fc.assert(property, RUN_OPTIONS);
  });
});
