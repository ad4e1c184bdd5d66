import { XMLValidator } from "fast-xml-parser";
import { requestWidgetUpdateById } from "react-native-android-widget";

import appConfig from "../../app.json";
import { collectProps, installWidget } from "../../test/deviceMocks/androidLauncher";
import { describeOnPlatform } from "../../test/deviceMocks/describeOnPlatform";
import { palettes } from "../theme/palettes";
import { createWidgetView, WIDGET_NAMES } from "./createWidgetView";

jest.mock("react-native-android-widget", () =>
  require("../../test/deviceMocks/androidLauncher").requireWidgetLibrary(),
);

const [, pluginOptions] = appConfig.expo.plugins.find(([name]) => name === "react-native-android-widget");

const inProgress = {
  date: "2027-01-09",
  steps: 5280,
  goalSteps: 8000,
  nextGoalSteps: 10_000,
  streak: 12,
  lastGoalMetDate: "2027-01-08",
  verse: { reference: "Sample 1:2", excerpt: "A <short> line & no more.", palette: "weary" },
};
const goalMet = { ...inProgress, steps: 8380, streak: 13, lastGoalMetDate: "2027-01-09" };
const snapshots = {
  beforeOnboarding: null,
  noVerse: { ...inProgress, steps: 300, streak: 0, lastGoalMetDate: null, verse: null },
  inProgress,
  goalMet,
  afterMidnight: { ...goalMet, date: "2027-01-08", lastGoalMetDate: "2027-01-08" },
  stale: { ...goalMet, date: "2026-11-01", lastGoalMetDate: "2026-11-01" },
};

async function renderViewTree(widgetName, snapshot, size?) {
  const widget = installWidget(widgetName, size);
  await requestWidgetUpdateById({ ...widget.info, renderWidget: (info) => createWidgetView(info, snapshot) });
  return widget.viewTree;
}

function getPaletteName(viewTree) {
  const [landscapeSvg] = collectProps(viewTree, "svgString");
  return Object.keys(palettes).find((name) => landscapeSvg.includes(palettes[name].sun));
}

function countFilledArcs(viewTree) {
  const [, ringSvg] = collectProps(viewTree, "svgString");
  return [...ringSvg.matchAll(/stroke-dasharray/g)].length;
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 0, 1) }));
afterEach(() => jest.useRealTimers());

it("has a view for each widget in app.json", () => {
  expect(WIDGET_NAMES).toEqual(pluginOptions.widgets.map(({ name }) => name));
});

describeOnPlatform("android", () => {
  describe("StepsWidget", () => {
    it.each([
      ["beforeOnboarding", { texts: ["Open Lampway"], arcCount: 0, palette: "night" }],
      ["noVerse", { texts: ["300", "0 days"], arcCount: 1, palette: "night" }],
      ["inProgress", { texts: ["5,280", "12 days"], arcCount: 3, palette: "dawn" }],
      ["goalMet", { texts: ["8,380", "13 days"], arcCount: 4, palette: "sunrise" }],
      ["afterMidnight", { texts: ["0", "13 days"], arcCount: 0, palette: "night" }],
      ["stale", { texts: ["0", "Goal 10,000"], arcCount: 0, palette: "night" }],
    ])("draws the state %s", async (state, expectedContent) => {
      const viewTree = await renderViewTree("StepsWidget", snapshots[state]);

      expect({
        texts: collectProps(viewTree, "text"),
        arcCount: countFilledArcs(viewTree),
        palette: getPaletteName(viewTree),
      }).toEqual(expectedContent);
    });

    it.each([
      ["beforeOnboarding", "Open Lampway"],
      ["inProgress", "5,280 of 8,000 steps. Streak: 12 days."],
      ["goalMet", "8,380 of 8,000 steps. Goal met. Streak: 13 days."],
      ["stale", "0 of 10,000 steps."],
    ])("labels the state %s", async (state, expectedLabel) => {
      const viewTree = await renderViewTree("StepsWidget", snapshots[state]);

      expect(viewTree.props.accessibilityLabel).toBe(expectedLabel);
    });
  });

  describe("VerseWidget", () => {
    const verseContent = { texts: ["SAMPLE 1:2", "A <short> line & no more."], palette: "weary" };

    it.each([
      ["beforeOnboarding", { texts: ["LATEST VERSE", "Open Lampway to begin."], palette: "twilight" }],
      ["noVerse", { texts: ["LATEST VERSE", "Walk to unseal your first verse."], palette: "twilight" }],
      ["inProgress", verseContent],
      ["goalMet", verseContent],
      ["afterMidnight", verseContent],
    ])("draws the state %s", async (state, expectedContent) => {
      const viewTree = await renderViewTree("VerseWidget", snapshots[state]);

      expect({ texts: collectProps(viewTree, "text"), palette: getPaletteName(viewTree) }).toEqual(expectedContent);
    });

    it("labels the verse with its reference", async () => {
      const viewTree = await renderViewTree("VerseWidget", inProgress);

      expect(viewTree.props.accessibilityLabel).toBe("Sample 1:2. A <short> line & no more.");
    });

    it("ends the excerpt on a word in the smallest cell", async () => {
      const snapshot = { ...inProgress, verse: { ...inProgress.verse, excerpt: "walking ".repeat(17) } };

      const viewTree = await renderViewTree("VerseWidget", snapshot, { width: 250, height: 110 });

      expect(collectProps(viewTree, "text")[1]).toMatch(/^(walking ){6}walking…$/);
    });
  });

  describe.each(WIDGET_NAMES)("%s frame", (widgetName) => {
    it("opens Today", async () => {
      const viewTree = await renderViewTree(widgetName, inProgress);

      expect(viewTree.props).toMatchObject({ clickAction: "OPEN_URI", clickActionData: { uri: "lampway://today" } });
    });

    it("uses only fonts that app.json bundles for widgets", async () => {
      const viewTree = await renderViewTree(widgetName, inProgress);

      const fontPaths = collectProps(viewTree, "fontFamily").map((family) => `./assets/fonts/${family}.ttf`);
      expect(pluginOptions.fonts).toEqual(expect.arrayContaining(fontPaths));
    });

    // Android draws nothing for an SVG that it cannot parse.
    it.each(Object.keys(snapshots))("holds well-formed SVG in the state %s", async (state) => {
      const viewTree = await renderViewTree(widgetName, snapshots[state], { width: 250, height: 110 });

      const markup = `<root>${collectProps(viewTree, "svgString").join("")}</root>`;
      expect(XMLValidator.validate(markup)).toBe(true);
      expect(markup).not.toMatch(/NaN|Infinity|undefined/);
    });

    it("renders before the launcher has reported a size", async () => {
      const viewTree = await renderViewTree(widgetName, inProgress, { width: 0, height: 0 });

      expect(viewTree.props).toMatchObject({ width: 0, height: 0 });
    });
  });
});
