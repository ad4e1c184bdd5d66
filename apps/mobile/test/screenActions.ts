import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { DeviceEventEmitter } from "react-native";

import { TAB_ROLE } from "../src/components/shell/TabBar";
import { getButton, getRadio } from "./screenQueries";
import type { TestProcess } from "./testRuntime";

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // React renders when `act` ends, and the effects of that render can start further promises.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

export function flushUpdates() {
  return advanceTime(0);
}

/** Runs an event that comes from outside the screens, and renders its result. */
export async function dispatchEvent(emitEvent: () => unknown) {
  await act(async () => void emitEvent());
  await flushUpdates();
}

function pressElement(element: ReturnType<typeof getButton>) {
  return dispatchEvent(() => fireEvent.press(element));
}

export function pressButton(name: string | RegExp) {
  return pressElement(getButton(name));
}

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}

/** Delivers both presses before React renders, so that a busy state cannot block the second. */
export function doublePressButton(name: string | RegExp) {
  const button = getButton(name);
  return dispatchEvent(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export function pressRadio(name: string | RegExp) {
  return pressElement(getRadio(name));
}

export function pressTab(name: string) {
  return pressElement(screen.getByRole(TAB_ROLE, { name }));
}

export function pressAndroidBack() {
  return dispatchEvent(() => DeviceEventEmitter.emit("hardwareBackPress"));
}

/** Opens `path` while the app is running. */
export function openLink(path: string) {
  return dispatchEvent(() => router.navigate(path));
}

export function enterText(label: string, text: string) {
  return dispatchEvent(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

export async function saveMood(moodLabel: string) {
  await pressButton(/^(Add mood|Today’s mood)/);
  await pressRadio(moodLabel);
  await pressButton("Save");
}

export function addSteps(app: TestProcess, stepCount: number) {
  return dispatchEvent(() => app.stepSource.addSteps(stepCount));
}

export function setInForeground(app: TestProcess, isInForeground: boolean) {
  return dispatchEvent(() => app.appLifecycle.setInForeground(isInForeground));
}

/** Leaves the app and returns to it, at `localTime` if given. */
export async function reopenApp(app: TestProcess, localTime?: string) {
  await setInForeground(app, false);
  if (localTime !== undefined) jest.setSystemTime(new Date(localTime));
  await setInForeground(app, true);
}
