import { SILENCE_DURATIONS_SEC } from "@lampway/core";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { formatTimeOfDay } from "../../formatting/dates";
import { DEFAULT_VOICE_LABEL, formatSpeechRate, TRANSLATION_LABELS } from "../../formatting/labels";
import { formatNumber } from "../../formatting/numbers";
import { useAppStore } from "../../hooks/useAppStore";
import { useOpenSystemSettings } from "../../hooks/useOpenSystemSettings";
import { useToday } from "../../hooks/useToday";
import { useVoices } from "../../hooks/useVoices";
import { useRuntime } from "../../providers/RuntimeProvider";
import {
  AudioLinesIcon,
  Banner,
  BellIcon,
  BellOffIcon,
  BookOpenIcon,
  GaugeIcon,
  HourglassIcon,
  SegmentedControl,
  TargetIcon,
} from "../ui";
import { LinkRow, ListGroup, ListRow } from "./GroupedList";

function NotificationHint(): ReactNode {
  const { notifications } = useRuntime();
  const permission = useAppStore("status", (state) => state.notificationPermission);
  const openSystemSettings = useOpenSystemSettings();
  if (permission === "granted") return null;

  const requestPermission = (): Promise<void> =>
    notifications.requestPermission().then(notifications.synchronizeReminder);
  return (
    <Banner
      icon={BellOffIcon}
      title="Notifications are off"
      message="Turn them on for the daily reminder, and to know when a verse unseals."
      action={
        permission === "denied"
          ? { label: "Open Settings", onPress: openSystemSettings }
          : { label: "Allow notifications", onPress: requestPermission }
      }
    />
  );
}

export function WalkingGroup(): ReactNode {
  const { system } = useRuntime().services;
  const { goalSteps, reminderTime } = useAppStore("settings", (settings) => settings);
  const appliesFromTomorrow = useToday((today) => today.goalSteps !== goalSteps);
  const goalLabel = `${formatNumber(goalSteps)}${appliesFromTomorrow ? " from tomorrow" : ""}`;
  const reminderLabel = reminderTime === null ? "Off" : formatTimeOfDay(reminderTime, system.uses24HourClock());

  return (
    <>
      <ListGroup title="Walking">
        <LinkRow
          icon={TargetIcon}
          label="Daily goal"
          value={goalLabel}
          onPress={() => router.navigate("/settings/goal")}
        />
        <LinkRow
          icon={BellIcon}
          label="Daily reminder"
          value={reminderLabel}
          onPress={() => router.navigate("/settings/reminder")}
        />
      </ListGroup>
      <NotificationHint />
    </>
  );
}

export function ListeningGroup(): ReactNode {
  const { settings } = useRuntime();
  const { voiceId, speechRate, silenceSec, translation } = useAppStore("settings", (state) => state);
  const voiceLabel = useVoices()?.find((voice) => voice.id === voiceId)?.name ?? DEFAULT_VOICE_LABEL;

  return (
    <ListGroup title="Listening">
      <LinkRow
        icon={BookOpenIcon}
        label="Translation"
        value={TRANSLATION_LABELS[translation].shortName}
        onPress={() => router.navigate("/settings/translation")}
      />
      <LinkRow
        icon={AudioLinesIcon}
        label="Voice"
        value={voiceLabel}
        onPress={() => router.navigate("/settings/voice")}
      />
      <LinkRow
        icon={GaugeIcon}
        label="Reading speed"
        value={formatSpeechRate(speechRate)}
        onPress={() => router.navigate("/settings/speed")}
      />
      <ListRow icon={HourglassIcon} label="Silence">
        <SegmentedControl
          label="Silence after each verse of a guided walk"
          options={SILENCE_DURATIONS_SEC}
          value={silenceSec}
          formatOption={(seconds) => `${seconds}s`}
          onChange={(seconds) => settings.savePreferences({ silenceSec: seconds })}
        />
      </ListRow>
    </ListGroup>
  );
}
