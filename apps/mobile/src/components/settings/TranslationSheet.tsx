import { formatReference, TRANSLATIONS, type Translation, type Verse } from "@lampway/core";
import type { ReactNode } from "react";

import { TRANSLATION_LABELS } from "../../formatting/labels";
import { useAppStore } from "../../hooks/useAppStore";
import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useRuntime } from "../../providers/RuntimeProvider";
import { Button, RadioCard, RadioGroup, Sheet, Text } from "../ui";

const TRANSLATION_SAMPLES: Record<Translation, Verse> = require("@lampway/core/data/translation-samples.json");

export function TranslationSheet(): ReactNode {
  const { settings } = useRuntime();
  const closeScreen = useCloseScreen();
  const savedTranslation = useAppStore("settings", (state) => state.translation);

  return (
    <Sheet
      title="Translation"
      subtitle={`Here is ${formatReference(TRANSLATION_SAMPLES.web)} in each.`}
      onClose={closeScreen}
    >
      <RadioGroup label="Translation">
        {TRANSLATIONS.map((translation) => (
          <RadioCard
            key={translation}
            isChecked={translation === savedTranslation}
            onPress={() => settings.savePreferences({ translation })}
          >
            <Text variant="bodyStrong">{TRANSLATION_LABELS[translation].fullName}</Text>
            <Text variant="verse">{TRANSLATION_SAMPLES[translation].text}</Text>
          </RadioCard>
        ))}
      </RadioGroup>
      <Button label="Done" onPress={closeScreen} />
    </Sheet>
  );
}
