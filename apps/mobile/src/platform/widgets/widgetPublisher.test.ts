import { collectProps, installWidget, resetLauncher } from "../../../test/deviceMocks/androidLauncher";
import { describeOnPlatform } from "../../../test/deviceMocks/describeOnPlatform";
import { resetWidgetExtension, widgetExtension } from "../../../test/deviceMocks/extensionStorage";
import { createWidgetPublisher } from "./widgetPublisher";

jest.mock("@bacons/apple-targets", () => require("../../../test/deviceMocks/extensionStorage").requireAppleTargets());
jest.mock("react-native-android-widget", () =>
  require("../../../test/deviceMocks/androidLauncher").requireWidgetLibrary(),
);

const publisher = createWidgetPublisher();
const snapshot = {
  date: "2027-01-09",
  steps: 2100,
  goalSteps: 8000,
  nextGoalSteps: 8000,
  streak: 0,
  lastGoalMetDate: null,
  verse: { reference: "Sample 1:2", excerpt: "“A walker’s line”", palette: "joyful" },
};

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 9) }));
afterEach(() => jest.useRealTimers());

describeOnPlatform("ios", () => {
  beforeEach(resetWidgetExtension);

  it("stores the snapshot as JSON before it reloads the widgets", async () => {
    await publisher.publishSnapshot(snapshot);

    expect(JSON.parse(widgetExtension.reloadedDefaults["group.app.lampway.mobile/snapshot"])).toEqual(snapshot);
  });

  it("removes the stored snapshot for null", async () => {
    await publisher.publishSnapshot(snapshot);

    await publisher.publishSnapshot(null);

    expect(widgetExtension.reloadedDefaults).toEqual({});
  });
});

describeOnPlatform("android", () => {
  beforeEach(resetLauncher);

  it("redraws every installed widget", async () => {
    const widgets = ["StepsWidget", "VerseWidget", "StepsWidget"].map((name) => installWidget(name));

    await publisher.publishSnapshot(snapshot);

    expect(widgets.map(({ viewTree }) => collectProps(viewTree, "text")[0])).toEqual(["2,100", "SAMPLE 1:2", "2,100"]);
  });

  it("draws a widget at its own size", async () => {
    const widget = installWidget("StepsWidget", { width: 130, height: 220 });

    await publisher.publishSnapshot(snapshot);

    expect(widget.viewTree.props).toMatchObject({ width: 130, height: 220 });
  });

  it("clears the verse for null", async () => {
    const widget = installWidget("VerseWidget");
    await publisher.publishSnapshot(snapshot);

    await publisher.publishSnapshot(null);

    expect(collectProps(widget.viewTree, "text")).toEqual(["LATEST VERSE", "Open Lampway to begin."]);
  });

  it("rejects when a view throws", async () => {
    installWidget("VerseWidget");
    const invalidSnapshot = { ...snapshot, verse: { ...snapshot.verse, palette: "unknown" } };

    await expect(publisher.publishSnapshot(invalidSnapshot)).rejects.toThrow(TypeError);
  });
});
