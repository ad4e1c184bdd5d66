import { Platform } from "react-native";

import type { WidgetPublisher } from "../services/services";
import { publishToAndroidWidgets } from "./widgets/publishToAndroidWidgets";
import { publishToIosWidgets } from "./widgets/publishToIosWidgets";

export function createWidgetPublisher(): WidgetPublisher {
  return { publishSnapshot: Platform.OS === "ios" ? publishToIosWidgets : publishToAndroidWidgets };
}
