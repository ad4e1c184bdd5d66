import type { Services } from "../../services/services";
import { rejectOnTimeout } from "../async/timeout";

const START_TIMEOUT_MS = 4_000;
const STOP_TIMEOUT_MS = 2_000;
const COMPLETION_MARGIN_MS = 10_000;
/** About half of a normal speaking speed at rate 1. */
const MIN_CHARACTERS_PER_SECOND = 7;

export interface SpeechRequest {
  text: string;
  voiceId: string | null;
  rate: number;
}

export type SpeechOutcome = "completed" | "stopped" | "failed";

/** The first outcome wins, because an engine can stay silent, and can report completion after it was stopped. */
function waitForOutcome(services: Services, request: SpeechRequest, signal: AbortSignal): Promise<SpeechOutcome> {
  const { clock, logger, speechEngine } = services;
  const speechTimeoutMs = (1000 * request.text.length) / (MIN_CHARACTERS_PER_SECOND * request.rate);

  return new Promise((resolve) => {
    let isSettled = false;
    let cancelTimer = clock.startTimer(START_TIMEOUT_MS, () => failSpeech(new Error("onStart was not called in time")));

    function settleOutcome(outcome: SpeechOutcome): void {
      isSettled = true;
      cancelTimer();
      resolve(outcome);
    }

    function failSpeech(error: unknown): void {
      if (!isSettled) logger.logError("speechEngine.speak", error);
      settleOutcome("failed");
    }

    function startCompletionTimer(): void {
      if (isSettled) return;
      cancelTimer();
      cancelTimer = clock.startTimer(Math.ceil(speechTimeoutMs) + COMPLETION_MARGIN_MS, () =>
        failSpeech(new Error("onDone was not called in time")),
      );
    }

    signal.addEventListener("abort", () => settleOutcome("stopped"));
    speechEngine.speak({
      ...request,
      onStart: startCompletionTimer,
      onDone: () => settleOutcome("completed"),
      onError: failSpeech,
    });
  });
}

async function speakOnce(services: Services, request: SpeechRequest, signal: AbortSignal): Promise<SpeechOutcome> {
  if (signal.aborted) return "stopped";
  const outcome = await waitForOutcome(services, request, signal);
  if (outcome !== "completed") {
    // An utterance that timed out can still start later, over the next one.
    await rejectOnTimeout(services.speechEngine.stop(), STOP_TIMEOUT_MS, services.clock).catch((error) =>
      services.logger.logError("speechEngine.stop", error),
    );
  }
  return outcome;
}

/** Resolves when the engine is silent again. A chosen voice that fails is retried once with the default voice. */
export async function speakText(
  services: Services,
  request: SpeechRequest,
  signal: AbortSignal,
): Promise<SpeechOutcome> {
  const outcome = await speakOnce(services, request, signal);
  if (outcome !== "failed" || request.voiceId === null) return outcome;
  return speakOnce(services, { ...request, voiceId: null }, signal);
}
