import type { ReactNode } from "react";

import { DEFAULT_VOICE_LABEL } from "../../formatting/labels";
import { useAppStore } from "../../hooks/useAppStore";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useSaveSpeechPreferences } from "../../hooks/useSaveSpeechPreferences";
import { useVoices } from "../../hooks/useVoices";
import { AudioLinesIcon, Banner, RadioCard, RadioGroup, Sheet, Spinner, Text } from "../ui";

const DEFAULT_OPTION = { id: null, name: DEFAULT_VOICE_LABEL, description: "The best English voice on this phone" };

function VoiceOptions(): ReactNode {
  const voices = useVoices();
  const savedVoiceId = useAppStore("settings", (settings) => settings.voiceId);
  const saveSpeechPreferences = useSaveSpeechPreferences();

  if (voices === null) return <Spinner label="Finding voices…" />;
  if (voices.length === 0) {
    return (
      <Banner
        icon={AudioLinesIcon}
        title="No English voices found"
        message="Download one in your phone’s accessibility or text-to-speech settings, then come back."
      />
    );
  }

  const checkedId = voices.some((voice) => voice.id === savedVoiceId) ? savedVoiceId : null;
  return (
    <RadioGroup label="Voice">
      {[DEFAULT_OPTION, ...voices].map(({ id, name, description }) => (
        <RadioCard
          key={id ?? "default"}
          isChecked={id === checkedId}
          onPress={() => saveSpeechPreferences({ voiceId: id })}
        >
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        </RadioCard>
      ))}
    </RadioGroup>
  );
}

export function VoiceSheet(): ReactNode {
  return (
    <Sheet title="Voice" subtitle="Tap a voice to choose it and hear a sample." onClose={useCloseScreen()}>
      <VoiceOptions />
    </Sheet>
  );
}
