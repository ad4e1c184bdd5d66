import { getRemainingSilenceMs, type Verse } from "@lampway/core";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { formatTimer } from "../../formatting/numbers";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useWalkSeconds } from "../../hooks/useWalkSeconds";
import { spacing } from "../../theme";
import { AudioLinesIcon, Icon, Text } from "../ui";
import { VerseDisplay } from "../verse/VerseDisplay";
import { BreathingCircle } from "./BreathingCircle";

function SilenceCountdown(): ReactNode {
  const remainingSeconds = useWalkSeconds(getRemainingSilenceMs);
  const { isShort } = useScreenSize();
  return (
    <Text variant={isShort ? "heading" : "title"} maxFontSizeMultiplier={1} style={styles.countdown}>
      {formatTimer(remainingSeconds)}
    </Text>
  );
}

export function WalkVerse({ verse, isSilent }: { verse: Verse; isSilent: boolean }): ReactNode {
  const { isShort } = useScreenSize();
  const circleSize = isShort ? 100 : 132;
  return (
    <>
      <BreathingCircle size={circleSize}>
        {isSilent ? <SilenceCountdown /> : <Icon glyph={AudioLinesIcon} size={isShort ? 24 : 32} />}
        <Text variant="label" maxFontSizeMultiplier={1}>
          {isSilent ? "Be still" : "Listen"}
        </Text>
      </BreathingCircle>
      <VerseDisplay verse={verse} reservedHeight={circleSize + spacing.md} />
    </>
  );
}

const styles = StyleSheet.create({
  countdown: { fontVariant: ["tabular-nums"] },
});
