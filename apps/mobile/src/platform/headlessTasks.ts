import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { Platform } from "react-native";
import { registerWidgetTaskHandler } from "react-native-android-widget";

import type { Runtime } from "../controllers/runtime";
import { createWidgetView } from "../widgets/createWidgetView";

const BACKGROUND_TASK_NAME = "step-synchronization";
/** The shortest that Android allows. Both systems treat it as a lower bound. */
const BACKGROUND_TASK_INTERVAL_MINUTES = 15;

function registerBackgroundTask(runtime: Runtime): void {
  defineTask(BACKGROUND_TASK_NAME, async () => {
    const isSynchronized = await runtime.synchronizeInBackground();
    return isSynchronized ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
  registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: BACKGROUND_TASK_INTERVAL_MINUTES }).catch(
    (error: unknown) => runtime.services.logger.logError("background task registration", error),
  );
}

/** Unlike the background task, a widget's periodic update needs no network connection. */
function registerAndroidWidgetTask(runtime: Runtime): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === "WIDGET_DELETED") return;
    // A successful synchronization publishes to every widget. After a failed one, a new widget would stay blank.
    const isSynchronized = await runtime.synchronizeInBackground();
    if (!isSynchronized) renderWidget(createWidgetView(widgetInfo, null));
  });
}

/** Call it from the entry file: a headless run on Android evaluates that file and mounts no component. */
export function registerHeadlessTasks(runtime: Runtime): void {
  registerBackgroundTask(runtime);
  if (Platform.OS === "android") registerAndroidWidgetTask(runtime);
}
