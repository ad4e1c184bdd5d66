/** Above the 24-hour running record, so a larger total is a sensor fault. */
const MAX_DAILY_STEPS = 300_000;

export function isValidStepCount(stepCount: number): boolean {
  return Number.isInteger(stepCount) && stepCount >= 0 && stepCount <= MAX_DAILY_STEPS;
}
