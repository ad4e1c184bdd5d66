import { describe, expect, it } from "vitest";

import { createPlusEntitlement } from "../../test/builders";
import { createFreeEntitlement, getPlan, getTier } from "./entitlement";

describe("getTier", () => {
  it.each([null, createFreeEntitlement("2027-01-09T12:00:00Z")])("is free for %j", (entitlement) => {
    expect(getTier(entitlement, Date.parse("2027-01-09T12:00:00Z"))).toBe("free");
  });

  it.each([
    ["before expiry", "2027-01-31T00:00:00.000Z", "plus"],
    ["in the last millisecond of the grace period", "2027-02-03T23:59:59.999Z", "plus"],
    ["three days after expiry", "2027-02-04T00:00:00.000Z", "free"],
  ])("%s, at %s, is %s", (_case, now, expectedTier) => {
    const entitlement = createPlusEntitlement({ expiresAt: "2027-02-01T00:00:00.000Z" });

    expect(getTier(entitlement, Date.parse(now))).toBe(expectedTier);
  });

  it("never expires a lifetime purchase", () => {
    const entitlement = createPlusEntitlement({ lifetime: true, expiresAt: null });

    expect(getTier(entitlement, Date.parse("2090-01-01T00:00:00Z"))).toBe("plus");
  });

  it("is Plus when the store confirms a subscription after its expiry date", () => {
    const entitlement = createPlusEntitlement({
      expiresAt: "2027-02-01T00:00:00Z",
      lastCheckedAt: "2027-02-10T00:00:00Z",
    });

    expect(getTier(entitlement, Date.parse("2027-02-10T00:00:01Z"))).toBe("plus");
  });
});

describe("getPlan", () => {
  it.each([
    ["lampway.plus.monthly", "monthly"],
    ["other.product", null],
  ])("maps %s to %s", (productId, expectedPlan) => {
    expect(getPlan(productId)).toBe(expectedPlan);
  });
});
