import { formatLocalDate, getWidgetDay, type WidgetSnapshot } from "@lampway/core";
import type { ReactElement } from "react";
import type { WidgetInfo } from "react-native-android-widget";

import { StepsWidget } from "./StepsWidget";
import { VerseWidget } from "./VerseWidget";

/** The names in app.json. Renaming one removes its widgets from users' home screens. */
export const WIDGET_NAMES = ["StepsWidget", "VerseWidget"] as const;

/** The library calls the views as plain functions, outside React, so they can use no hooks or fragments. */
export function createWidgetView(widgetInfo: WidgetInfo, snapshot: WidgetSnapshot | null): ReactElement {
  const { widgetName, width, height } = widgetInfo;
  if (widgetName === "VerseWidget") return <VerseWidget snapshot={snapshot} size={{ width, height }} />;

  const day = snapshot === null ? null : getWidgetDay(snapshot, formatLocalDate(Date.now()));
  return <StepsWidget day={day} size={{ width, height }} />;
}
