import { Platform } from "react-native";

import type { WidgetPublisher } from "../../services/services";
import { publishToAndroidWidgets } from "./publishToAndroidWidgets";
import { publishToIosWidgets } from "./publishToIosWidgets";

export function createWidgetPublisher(): WidgetPublisher {
  return { publishSnapshot: Platform.OS === "ios" ? publishToIosWidgets : publishToAndroidWidgets };
}
