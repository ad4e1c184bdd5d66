import { describe, expect, it, vi } from "vitest";

import { advanceTime, installFakeTime } from "../../../test/fakeTime";
import { takeSteps } from "../../../test/runtimeActions";
import { listSpokenIndexes } from "../../../test/runtimeQueries";
import { launchApp } from "../../../test/testRuntime";

installFakeTime();

async function playSample(app) {
  const outcome = app.runtime.playback.playSample();
  await advanceTime(120_000);
  return outcome;
}

describe("the voice", () => {
  async function listUtterances(settings, speechMode = "succeed") {
    const app = await launchApp({ settings, device: { speechMode } });
    const speak = vi.spyOn(app.speechEngine, "speak");
    await playSample(app);
    return speak.mock.calls.flat();
  }

  it("follows the settings", async () => {
    const utterances = await listUtterances({ voiceId: "en-gb-1", speechRate: 0.8 });

    expect(utterances).toMatchObject([{ voiceId: "en-gb-1", rate: 0.8 }]);
  });

  it("is the default when the saved one is not installed", async () => {
    expect(await listUtterances({ voiceId: "uninstalled" })).toMatchObject([{ voiceId: null }]);
  });

  it.each(["fail", "timeout"])("is retried once with the default in the speech mode %s", async (speechMode) => {
    const utterances = await listUtterances({ voiceId: "en-gb-1" }, speechMode);

    expect(utterances).toMatchObject([{ voiceId: "en-gb-1" }, { voiceId: null }]);
  });
});

describe("a reading", () => {
  it("fails when the engine starts but never completes", async () => {
    const app = await launchApp();
    app.speechEngine.speak = (utterance) => utterance.onStart();

    expect(await playSample(app)).toBe("failed");
  });

  it("stops an utterance that did not start in time", async () => {
    const app = await launchApp({ device: { speechMode: "timeout" } });
    const stop = vi.spyOn(app.speechEngine, "stop");

    await playSample(app);

    expect(stop).toHaveBeenCalledOnce();
  });

  it("ends when the engine never confirms the stop", async () => {
    const app = await launchApp({ device: { speechMode: "timeout" } });
    app.speechEngine.stop = () => new Promise(() => {});

    expect(await playSample(app)).toBe("failed");
  });

  it("fails when the device refuses to duck other audio", async () => {
    const app = await launchApp();
    app.audioSession.duckOtherAudio = () => Promise.reject(new Error("call in progress"));

    expect(await playSample(app)).toBe("failed");
  });
});

describe.each([
  ["rejects", () => Promise.reject(new Error("call failed"))],
  ["never settles", () => new Promise(() => {})],
])("when an optional call %s", (_case, failCall) => {
  it.each([
    ["audioSession", "playChime"],
    ["audioSession", "getOutputVolume"],
    ["speechEngine", "getVoices"],
  ])("the verse starts within 3 s without %s.%s", async (serviceName, methodName) => {
    const app = await launchApp({ settings: { voiceId: "en-gb-1" } });
    app[serviceName][methodName] = failCall;

    await takeSteps(app, 2000);
    await advanceTime(3000);

    expect(listSpokenIndexes(app)).toEqual([1]);
  });
});
