import { getGoalProgress, type WidgetDay } from "@lampway/core";
import type { ReactElement, ReactNode } from "react";
import { FlexWidget, SvgWidget, TextWidget, type TextWidgetStyle } from "react-native-android-widget";

import { spacing } from "../theme/metrics";
import { fontFamilies } from "../theme/typography";
import { createRingSvg } from "./artwork/ringSvg";
import { createFlameSvg, createLampSvg } from "./artwork/symbolSvg";
import { getStepsWidgetLayout } from "./stepsWidgetLayout";
import { widgetColors } from "./widgetColors";
import { WidgetFrame } from "./WidgetFrame";
import type { WidgetSize } from "./widgetSize";
import { getStepsWidgetText } from "./widgetText";

/** Centres the digits: Android pads the display font this much more above them than below. */
const COUNT_PADDING_RATIO = 0.27;

interface CenteredRowProps {
  top: number;
  height: number;
  children: ReactNode;
}

function CenteredRow({ top, height, children }: CenteredRowProps): ReactElement {
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        height: top + height,
        paddingTop: top,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
      }}
    >
      {children}
    </FlexWidget>
  );
}

interface StepsWidgetProps {
  /** Null before onboarding. */
  day: WidgetDay | null;
  size: WidgetSize;
}

/** Its text scales with the widget rather than with the system font size, since it must stay inside the ring. */
export function StepsWidget({ day, size }: StepsWidgetProps): ReactElement {
  const { count, caption, accessibilityLabel } = getStepsWidgetText(day);
  const layout = getStepsWidgetLayout(size, day === null ? 0 : getGoalProgress(day));
  const { ring, ringTop, countFontSize, captionFontSize } = layout;
  const ringStyle = { width: ring.size, height: ring.size };
  const countStyle = { ...styles.count, fontSize: countFontSize, paddingBottom: COUNT_PADDING_RATIO * countFontSize };
  const hasStreak = day !== null && day.streak !== null;

  return (
    <WidgetFrame landscape={layout.landscape} accessibilityLabel={accessibilityLabel}>
      <CenteredRow top={ringTop} height={ring.size}>
        <SvgWidget svg={createRingSvg(ring)} style={ringStyle} />
      </CenteredRow>
      <CenteredRow top={ringTop} height={ring.size}>
        {count === null ? (
          <SvgWidget svg={createLampSvg(ring.size)} style={ringStyle} />
        ) : (
          <TextWidget text={count} allowFontScaling={false} style={countStyle} />
        )}
      </CenteredRow>
      <CenteredRow top={layout.captionCenterY - captionFontSize} height={2 * captionFontSize}>
        {hasStreak && (
          <SvgWidget
            svg={createFlameSvg(captionFontSize, widgetColors.accentText)}
            style={{ width: captionFontSize, height: captionFontSize, marginRight: spacing.xs }}
          />
        )}
        <TextWidget text={caption} allowFontScaling={false} style={{ ...styles.caption, fontSize: captionFontSize }} />
      </CenteredRow>
    </WidgetFrame>
  );
}

const styles = {
  count: { color: widgetColors.text, fontFamily: fontFamilies.display, letterSpacing: -0.5 },
  caption: { color: widgetColors.accentText, fontFamily: fontFamilies.semibold },
} satisfies Record<string, TextWidgetStyle>;
