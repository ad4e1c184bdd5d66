import { AppRegistry, NativeModules } from "react-native";

export interface ViewNode {
  type: string;
  props: Record<string, unknown>;
  children: ViewNode[];
}

interface InstalledWidget {
  info: { widgetName: string; widgetId: number; width: number; height: number };
  /** What the library last asked Android to draw. */
  viewTree: ViewNode | null;
}

const widgets: InstalledWidget[] = [];
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();

/** Returns the real react-native-android-widget over a mock of its native module. */
export function requireWidgetLibrary() {
  NativeModules.AndroidWidget = {
    getWidgetInfo: async (name) => widgets.map(({ info }) => info).filter(({ widgetName }) => widgetName === name),
    drawWidgetById(viewTrees, _widgetName, widgetId) {
      widgets[widgetId].viewTree = viewTrees.light;
    },
  };
  return jest.requireActual("react-native-android-widget");
}

export function resetLauncher() {
  widgets.length = 0;
}

export function installWidget(widgetName: string, size = { width: 350, height: 170 }): InstalledWidget {
  const widget = { info: { widgetName, widgetId: widgets.length, ...size }, viewTree: null };
  widgets.push(widget);
  return widget;
}

/** Runs the headless task that the library's worker starts for a launcher event. */
export function runWidgetTask(widget: InstalledWidget, widgetAction = "WIDGET_UPDATE") {
  const [, getTask] = registerHeadlessTask.mock.calls.findLast(([taskKey]) => taskKey === "RNWidgetBackgroundTask");
  return getTask()({ ...widget.info, widgetAction });
}

/** Returns the values of `propName` in the tree, in drawing order. */
export function collectProps(node: ViewNode, propName: string): unknown[] {
  const ownValues = propName in node.props ? [node.props[propName]] : [];
  return [...ownValues, ...node.children.flatMap((child) => collectProps(child, propName))];
}
