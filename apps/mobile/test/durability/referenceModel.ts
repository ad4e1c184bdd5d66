// The rules restated with no code from the app. A day is a day number, so the next day is `dayNumber + 1`.

export const DAY_MS = 86_400_000;
const GRACE_PERIOD_MS = 3 * DAY_MS;
const WALK_TIMEOUT_MS = 3 * 3_600_000;
const PEDOMETER_HISTORY_DAYS = 7;
/** Captured before fake timers replace it with a much slower class. */
const NativeDate = Date;

export interface ModelDay {
  goalSteps: number;
  steps: number;
  mood: string | null;
  unsealedCount: number;
  /** Verse selection is random, so each id is copied from the app when its milestone unseals. */
  verseIds: string[];
}

export interface Model {
  today: number;
  onboardedDay: number;
  days: Map<number, ModelDay>;
  goals: { firstDay: number; goalSteps: number }[];
  keptVerseIds: Set<string>;
  /** The expiry in the store's latest answer. */
  plusExpiryMs: number;
  walkState: "none" | "running" | "paused";
  /** When the walk last started, resumed or counted a step. */
  walkActivityMs: number;
}

function getLocalDayNumber(timestampMs: number): number {
  const time = new NativeDate(timestampMs);
  return Date.UTC(time.getFullYear(), time.getMonth(), time.getDate()) / DAY_MS;
}

export function formatDayNumber(dayNumber: number): string {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, "YYYY-MM-DD".length);
}

export function createModel(goalSteps: number): Model {
  const today = getLocalDayNumber(Date.now());
  return {
    today,
    onboardedDay: today,
    days: new Map(),
    goals: [{ firstDay: -Infinity, goalSteps }],
    keptVerseIds: new Set(),
    plusExpiryMs: -Infinity,
    walkState: "none",
    walkActivityMs: 0,
  };
}

function getGoal(model: Model, dayNumber: number): number {
  return model.goals.findLast((goal) => goal.firstDay <= dayNumber)!.goalSteps;
}

export function ensureDay(model: Model, dayNumber = model.today): ModelDay {
  if (!model.days.has(dayNumber)) {
    model.days.set(dayNumber, {
      goalSteps: getGoal(model, dayNumber),
      steps: 0,
      mood: null,
      unsealedCount: 0,
      verseIds: [],
    });
  }
  return model.days.get(dayNumber)!;
}

export function changeGoal(model: Model, goalSteps: number): void {
  model.goals.push({ firstDay: ensureDay(model).unsealedCount === 0 ? model.today : model.today + 1, goalSteps });
}

export function hasPlus(model: Model): boolean {
  return Date.now() < model.plusExpiryMs + GRACE_PERIOD_MS;
}

/** Brings `model` up to the clock and the pedometer. */
export function synchronizeModel(
  model: Model,
  stepSamples: readonly { timestampMs: number; stepCount: number }[],
): void {
  model.today = getLocalDayNumber(Date.now());
  if (Date.now() - model.walkActivityMs >= WALK_TIMEOUT_MS) model.walkState = "none";
  const totals = new Map<number, number>();
  for (const { timestampMs, stepCount } of stepSamples) {
    const dayNumber = getLocalDayNumber(timestampMs);
    totals.set(dayNumber, (totals.get(dayNumber) ?? 0) + stepCount);
  }

  const firstDay = Math.min(model.today, Math.max(model.onboardedDay, model.today - PEDOMETER_HISTORY_DAYS));
  for (const [dayNumber, total] of totals) {
    if (dayNumber < firstDay) continue;
    const day = ensureDay(model, dayNumber);
    if (model.walkState === "running" && total > day.steps) model.walkActivityMs = Date.now();
    day.steps = Math.max(day.steps, total);
  }

  const today = ensureDay(model);
  if (today.unsealedCount === 0) today.goalSteps = getGoal(model, model.today);
  const hasAllVerses = model.walkState === "running" || hasPlus(model);
  const passedCount = Math.floor((4 * today.steps) / today.goalSteps);
  today.unsealedCount = Math.max(today.unsealedCount, Math.min(passedCount, hasAllVerses ? 4 : 2));
}

export function getModelStreak({ days, today }: Model): { current: number; best: number } {
  function countMetDaysEndingOn(dayNumber: number): number {
    const day = days.get(dayNumber);
    return day && dayNumber <= today && day.steps >= day.goalSteps ? 1 + countMetDaysEndingOn(dayNumber - 1) : 0;
  }
  return {
    current: countMetDaysEndingOn(today) || countMetDaysEndingOn(today - 1),
    best: Math.max(...[...days.keys()].map(countMetDaysEndingOn)),
  };
}
