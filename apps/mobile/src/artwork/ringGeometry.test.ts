import { getFilledLength, getRingArcs } from "./ringGeometry";

const ARCS = getRingArcs(110, 10);

describe("getRingArcs", () => {
  it("runs clockwise from the top, with a gap at each axis", () => {
    expect(ARCS.map((arc) => arc.path)).toEqual([
      "M62.18 5.52A50 50 0 0 1 104.48 47.82",
      "M104.48 62.18A50 50 0 0 1 62.18 104.48",
      "M47.82 104.48A50 50 0 0 1 5.52 62.18",
      "M5.52 47.82A50 50 0 0 1 47.82 5.52",
    ]);
  });

  it("excludes the gaps from an arc's length", () => {
    expect(ARCS[0].length).toBeCloseTo(64.14);
  });
});

describe("getFilledLength", () => {
  it.each([
    [0, [0, 0, 0, 0]],
    [0.25, [1, 0, 0, 0]],
    [0.625, [1, 1, 0.5, 0]],
    [1.5, [1, 1, 1, 1]],
  ])("at progress %d fills the arcs to %j", (progress, expectedFractions) => {
    expect(ARCS.map((arc) => getFilledLength(arc, progress) / arc.length)).toEqual(expectedFractions);
  });
});
