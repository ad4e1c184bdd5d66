/** A mock of expo-notifications: `jest.mock("expo-notifications", () => require(".../expoNotifications"))`. */
import { Platform } from "react-native";

const FALLBACK_CHANNEL_NAME = "Miscellaneous";

function createDeviceState() {
  return {
    /** The user's answer to the next permission prompt. */
    promptAnswer: "allow" as "allow" | "deny",
    promptCount: 0,
    isAuthorized: false,
    channels: new Map(),
    scheduled: new Map(),
    delivered: new Map(),
    deliveryCount: 0,
    lastResponse: null,
    responseListeners: new Set<(response) => void>(),
  };
}

export const notificationDevice = createDeviceState();

export function resetNotificationDevice() {
  Object.assign(notificationDevice, createDeviceState());
}

function deliverNotification(request) {
  if (!notificationDevice.isAuthorized) return;
  notificationDevice.deliveryCount += 1;
  const channelName = notificationDevice.channels.get(request.trigger?.channelId)?.name ?? FALLBACK_CHANNEL_NAME;
  notificationDevice.delivered.set(request.identifier, {
    request,
    date: notificationDevice.deliveryCount,
    channelName,
  });
}

export function fireScheduledNotification(id: string) {
  deliverNotification(notificationDevice.scheduled.get(id));
}

/** As on a device, the last response is readable at once, and its event reaches JavaScript asynchronously. */
export async function tapNotification(id: string) {
  const response = { notification: notificationDevice.delivered.get(id) };
  notificationDevice.delivered.delete(id);
  notificationDevice.lastResponse = response;
  await Promise.resolve();
  notificationDevice.responseListeners.forEach((listener) => listener(response));
}

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DAILY: "daily" };

/** iOS prompts once. Android 13 prompts twice, and reports "denied" before the first prompt too. */
export async function getPermissionsAsync() {
  const { isAuthorized, promptCount } = notificationDevice;
  if (isAuthorized) return { status: "granted", canAskAgain: true };
  if (Platform.OS === "android") return { status: "denied", canAskAgain: promptCount < 2 };
  return { status: promptCount === 0 ? "undetermined" : "denied", canAskAgain: promptCount === 0 };
}

export async function requestPermissionsAsync() {
  const { status, canAskAgain } = await getPermissionsAsync();
  if (status !== "granted" && canAskAgain) {
    notificationDevice.promptCount += 1;
    notificationDevice.isAuthorized = notificationDevice.promptAnswer === "allow";
  }
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(id: string, channel) {
  if (Platform.OS === "android") notificationDevice.channels.set(id, channel);
}

export async function getNotificationChannelAsync(id: string) {
  return notificationDevice.channels.get(id) ?? null;
}

export async function scheduleNotificationAsync(request) {
  if (request.trigger?.type === undefined) deliverNotification(request);
  else notificationDevice.scheduled.set(request.identifier, request);
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(id: string) {
  notificationDevice.scheduled.delete(id);
}

export async function cancelAllScheduledNotificationsAsync() {
  notificationDevice.scheduled.clear();
}

export async function dismissNotificationAsync(id: string) {
  notificationDevice.delivered.delete(id);
}

export async function dismissAllNotificationsAsync() {
  notificationDevice.delivered.clear();
}

export function addNotificationResponseReceivedListener(listener) {
  notificationDevice.responseListeners.add(listener);
  return { remove: () => notificationDevice.responseListeners.delete(listener) };
}

export function getLastNotificationResponse() {
  return notificationDevice.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationDevice.lastResponse = null;
}
