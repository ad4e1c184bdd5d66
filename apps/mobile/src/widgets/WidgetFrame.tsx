import type { ReactElement, ReactNode } from "react";
import { OverlapWidget, SvgWidget } from "react-native-android-widget";

import { createLandscapeSvg, type LandscapeOptions } from "../artwork/landscapeSvg";
import { radii } from "../theme/metrics";

const TODAY_URI = "lampway://today";

interface WidgetFrameProps {
  landscape: LandscapeOptions;
  accessibilityLabel: string;
  children: ReactNode;
}

export function WidgetFrame({ landscape, accessibilityLabel, children }: WidgetFrameProps): ReactElement {
  const { width, height } = landscape;
  return (
    <OverlapWidget
      // OPEN_APP would resume the previous screen.
      clickAction="OPEN_URI"
      clickActionData={{ uri: TODAY_URI }}
      accessibilityLabel={accessibilityLabel}
      style={{ width, height, borderRadius: radii.artwork, overflow: "hidden" }}
    >
      <SvgWidget svg={createLandscapeSvg(landscape)} style={{ width, height }} />
      {children}
    </OverlapWidget>
  );
}
