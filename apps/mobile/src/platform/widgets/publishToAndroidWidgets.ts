import type { WidgetSnapshot } from "@lampway/core";
import { getWidgetInfo, requestWidgetUpdateById } from "react-native-android-widget";

import { createWidgetView, WIDGET_NAMES } from "../../widgets/createWidgetView";

/** Updates by id, because `requestWidgetUpdate` neither awaits its renders nor reports their errors. */
export async function publishToAndroidWidgets(snapshot: WidgetSnapshot | null): Promise<void> {
  const installedWidgets = (await Promise.all(WIDGET_NAMES.map((name) => getWidgetInfo(name)))).flat();
  await Promise.all(
    installedWidgets.map(({ widgetName, widgetId }) =>
      requestWidgetUpdateById({
        widgetName,
        widgetId,
        renderWidget: (widgetInfo) => createWidgetView(widgetInfo, snapshot),
      }),
    ),
  );
}
