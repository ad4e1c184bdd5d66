import type { ColorProp } from "react-native-android-widget";

import { landscapeColors, type Colors } from "../theme/colors";

/** The theme types its colours as `string`. Each is in one of the two notations that `ColorProp` allows. */
export const widgetColors = landscapeColors as Record<keyof Colors, ColorProp>;
