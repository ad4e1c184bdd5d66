import type { WidgetSnapshot } from "@lampway/core";
import type { ReactElement } from "react";
import { FlexWidget, TextWidget, type TextWidgetStyle } from "react-native-android-widget";

import { fontFamilies, textStyles } from "../theme/typography";
import { fitText } from "./fitText";
import { getVerseWidgetLayout } from "./verseWidgetLayout";
import { widgetColors } from "./widgetColors";
import { WidgetFrame } from "./WidgetFrame";
import type { WidgetSize } from "./widgetSize";
import { getVerseWidgetText } from "./widgetText";

interface VerseWidgetProps {
  /** Null before onboarding. */
  snapshot: WidgetSnapshot | null;
  size: WidgetSize;
}

export function VerseWidget({ snapshot, size }: VerseWidgetProps): ReactElement {
  const { heading, body, accessibilityLabel } = getVerseWidgetText(snapshot);
  const { landscape, padding, headingHeight, bodySize } = getVerseWidgetLayout(size, snapshot?.verse?.palette);
  const { lines, fontSize, lineHeight } = fitText(body, bodySize);

  return (
    <WidgetFrame landscape={landscape} accessibilityLabel={accessibilityLabel}>
      <FlexWidget style={{ padding }}>
        <TextWidget
          text={heading.toUpperCase()}
          maxLines={1}
          style={{ ...styles.heading, width: bodySize.width, height: headingHeight }}
        />
        <TextWidget
          text={lines.join(" ")}
          // The scripture font's own line height equals its size.
          style={{ ...styles.body, ...bodySize, fontSize, lineSpacingExtra: lineHeight - fontSize }}
        />
      </FlexWidget>
    </WidgetFrame>
  );
}

// `adjustsFontSizeToFit` absorbs a large system font and the error of `fitText`. It needs a fixed width and height.
const styles = {
  heading: {
    color: widgetColors.accentText,
    fontFamily: textStyles.label.fontFamily,
    fontSize: textStyles.label.fontSize,
    letterSpacing: textStyles.label.letterSpacing,
    adjustsFontSizeToFit: true,
  },
  body: { color: widgetColors.text, fontFamily: fontFamilies.scripture, adjustsFontSizeToFit: true },
} satisfies Record<string, TextWidgetStyle>;
