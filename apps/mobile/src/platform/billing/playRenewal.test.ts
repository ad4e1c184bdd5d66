import { formatLocalDate, parseLocalDate } from "@lampway/core";

import { estimateRenewalTimeMs } from "./playRenewal";

it.each([
  ["the trial's end during the trial", "annual", "2027-01-09", "2027-01-15", "2027-01-23"],
  ["a year after the trial once it ends", "annual", "2027-01-09", "2027-01-23", "2028-01-23"],
  ["the next anniversary in a later year", "annual", "2027-01-09", "2030-06-01", "2031-01-23"],
  ["a month ahead at the time of purchase", "monthly", "2027-01-09", "2027-01-09", "2027-02-09"],
  ["a month after the purchase when the device clock is behind", "monthly", "2027-01-09", "2027-01-08", "2027-02-09"],
  ["the last day of a shorter month", "monthly", "2027-01-31", "2027-02-10", "2027-02-28"],
  ["the signup day again after a shorter month", "monthly", "2027-01-31", "2027-03-01", "2027-03-31"],
] as const)("returns %s", (_description, plan, purchaseDate, currentDate, expectedDate) => {
  const renewalTimeMs = estimateRenewalTimeMs(
    plan,
    parseLocalDate(purchaseDate).getTime(),
    parseLocalDate(currentDate).getTime(),
  );

  expect(formatLocalDate(renewalTimeMs)).toBe(expectedDate);
});

it("returns null for lifetime", () => {
  expect(estimateRenewalTimeMs("lifetime", 0, 1000)).toBeNull();
});
