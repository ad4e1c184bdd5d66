import { MAX_SPEECH_RATE, MIN_SPEECH_RATE } from "@lampway/core";
import type { ReactNode } from "react";

import { formatSpeechRate } from "../../formatting/labels";
import { useAppStore } from "../../hooks/useAppStore";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useSaveSpeechPreferences } from "../../hooks/useSaveSpeechPreferences";
import { Button, SegmentedControl, Sheet } from "../ui";

const SPEECH_RATES = [MIN_SPEECH_RATE, 0.9, 1, 1.1, MAX_SPEECH_RATE];

export function SpeedSheet(): ReactNode {
  const closeScreen = useCloseScreen();
  const savedRate = useAppStore("settings", (settings) => settings.speechRate);
  const saveSpeechPreferences = useSaveSpeechPreferences();

  return (
    <Sheet title="Reading speed" subtitle="Tap a speed to choose it and hear a sample." onClose={closeScreen}>
      <SegmentedControl
        isStretched
        label="Reading speed"
        options={SPEECH_RATES}
        value={savedRate}
        formatOption={formatSpeechRate}
        onChange={(speechRate) => saveSpeechPreferences({ speechRate })}
      />
      <Button label="Done" onPress={closeScreen} />
    </Sheet>
  );
}
