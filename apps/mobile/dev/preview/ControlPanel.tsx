import { useEffect, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { PressableCard, Text } from "../../src/components/ui";
import { spacing } from "../../src/theme";
import { SCENARIO_NAMES } from "../scenarios/scenarios";
import { BILLING_MODES, SPEECH_MODES, type DeviceStore } from "../standIns/deviceState";
import type { DeviceEvent } from "../standIns/eventLog";

const EVENT_REFRESH_INTERVAL_MS = 500;
const VISIBLE_EVENT_COUNT = 10;

interface ControlGroupProps<T> {
  title: string;
  options: readonly T[];
  value?: T;
  onPress(option: T): void;
}

function ControlGroup<const T extends string>({ title, options, value, onPress }: ControlGroupProps<T>): ReactNode {
  return (
    <View style={styles.group}>
      <Text variant="label" color="textSecondary" style={styles.groupTitle}>
        {title}
      </Text>
      {options.map((option) => (
        <PressableCard
          key={option}
          isHighlighted={option === value}
          onPress={() => onPress(option)}
          style={styles.option}
        >
          <Text variant="smallStrong">{option}</Text>
        </PressableCard>
      ))}
    </View>
  );
}

function EventList(): ReactNode {
  const [events, setEvents] = useState<DeviceEvent[]>([]);

  useEffect(() => {
    const intervalId = setInterval(() => setEvents(lampwayDev.getEvents()), EVENT_REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  const lines = events
    .slice(-VISIBLE_EVENT_COUNT)
    .map(({ timestampMs, type }) => `${new Date(timestampMs).toLocaleTimeString()}  ${type}`);
  return (
    <Text variant="small" color="textSecondary">
      {lines.reverse().join("\n")}
    </Text>
  );
}

export function ControlPanel({ device }: { device: DeviceStore }): ReactNode {
  const { motionStatus, notificationPermission, billingMode, speechMode } = useStore(device);
  const controls = globalThis.lampwayDev;

  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text variant="heading">Preview controls</Text>
      <ControlGroup
        title="Add steps"
        options={["+10", "+100", "+500", "+2000"]}
        onPress={(count) => controls.addSteps(Number(count))}
      />
      <ControlGroup
        title="Scenario"
        options={SCENARIO_NAMES}
        onPress={(name) => location.assign(`/?scenario=${name}`)}
      />
      <ControlGroup title="App state" options={["active", "background"]} onPress={controls.setAppState} />
      <ControlGroup
        title="System events"
        options={["runBackgroundTask", "tapLatestNotification", "approvePendingPurchase"]}
        onPress={(name) => void controls[name]()}
      />
      <ControlGroup
        title="Audio events"
        options={["interruption", "headphonesRemoved"]}
        onPress={controls.interruptAudio}
      />
      <ControlGroup
        title="Motion"
        options={["available", "denied", "liveOnly", "noSensor"]}
        value={motionStatus}
        onPress={(status) => controls.setDeviceState({ motionStatus: status })}
      />
      <ControlGroup
        title="Notifications"
        options={["granted", "denied"]}
        value={notificationPermission}
        onPress={(permission) => controls.setDeviceState({ notificationPermission: permission })}
      />
      <ControlGroup title="Billing" options={BILLING_MODES} value={billingMode} onPress={controls.setBillingMode} />
      <ControlGroup title="Speech" options={SPEECH_MODES} value={speechMode} onPress={controls.setSpeechMode} />
      <EventList />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 360 },
  content: { gap: spacing.gap },
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  groupTitle: { width: "100%" },
  option: { paddingHorizontal: 10, paddingVertical: spacing.xs },
});
