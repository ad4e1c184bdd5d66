import { parseTimeOfDay } from "@lampway/core";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { NotificationTime, Notifier } from "../services/notifier";

interface Channel {
  id: string;
  /** Shown in Android's notification settings. */
  name: string;
}

const CHANNELS: Record<NotificationTime["type"], Channel> = {
  immediate: { id: "milestones", name: "Unsealed verses" },
  daily: { id: "reminders", name: "Daily reminder" },
};

async function ensureChannel({ id, name }: Channel): Promise<void> {
  if (Platform.OS !== "android") return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(id, { name, importance, enableVibrate: true });
}

function createTrigger(time: NotificationTime): Notifications.NotificationTriggerInput {
  const channelId = CHANNELS[time.type].id;
  // A trigger that holds only a channel fires at once, on iOS too.
  if (time.type === "immediate") return { channelId };
  return {
    type: Notifications.SchedulableTriggerInputTypes.DAILY,
    channelId,
    ...parseTimeOfDay(time.timeOfDay),
  };
}

/** Sets no notification handler, so nothing is presented while the app is in the foreground. */
export function createNotifier(): Notifier {
  return {
    async schedule(id, time, body) {
      await ensureChannel(CHANNELS[time.type]);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { body },
        trigger: createTrigger(time),
      });
    },
    async cancel(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async getPermission() {
      const { status, canAskAgain } = await Notifications.getPermissionsAsync();
      if (Platform.OS !== "android" || status !== "denied" || !canAskAgain) return status;
      // Android 13 and later answer the same before the first prompt as after one refusal. Each prompt is preceded
      // by the creation of the channels, which tells the two apart.
      const channel = await Notifications.getNotificationChannelAsync(CHANNELS.immediate.id);
      return channel ? "denied" : "undetermined";
    },
    async requestPermission() {
      await Promise.all(Object.values(CHANNELS).map(ensureChannel));
      const { status } = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      return status;
    },
    addTapListener(listener) {
      let lastDeliveryKey: string | null = null;

      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        // Left in place, the response would be reported again to the next listener.
        Notifications.clearLastNotificationResponse();
        // At launch, one tap can arrive both as the last response and as an event.
        const deliveryKey = `${notification.request.identifier}@${notification.date}`;
        if (deliveryKey === lastDeliveryKey) return;
        lastDeliveryKey = deliveryKey;
        listener(notification.request.identifier);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
