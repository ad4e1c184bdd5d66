import { AppState } from "react-native";

import { createAppLifecycle } from "./appLifecycle";

function launchApp(initialStatus) {
  const statusListeners = new Set<(status) => void>();
  AppState.currentState = initialStatus;
  jest.spyOn(AppState, "addEventListener").mockImplementation((_eventName, listener) => {
    statusListeners.add(listener);
    return { remove: () => statusListeners.delete(listener) };
  });

  function emitStatus(status) {
    AppState.currentState = status;
    statusListeners.forEach((listener) => listener(status));
  }

  const lifecycle = createAppLifecycle();
  const changes = [];
  const unsubscribe = lifecycle.addChangeListener((isInForeground) => changes.push(isInForeground));
  return { lifecycle, emitStatus, changes, unsubscribe };
}

it.each([
  ["active", true],
  ["inactive", true],
  ["background", false],
  ["unknown", false],
])("reports a launch in %s as isInForeground %s", (initialStatus, expectedValue) => {
  expect(launchApp(initialStatus).lifecycle.isInForeground()).toBe(expectedValue);
});

it.each([
  ["an iOS cold launch", "inactive", ["active"], []],
  ["an iOS system prompt", "active", ["inactive", "active"], []],
  ["a visit to another app", "active", ["inactive", "background", "active"], [false, true]],
  ["opening the app during a headless run", "background", ["active"], [true]],
  ["a repeated status", "active", ["active"], []],
])("reports only foreground changes for %s", (_description, initialStatus, statuses, expectedChanges) => {
  const { emitStatus, changes } = launchApp(initialStatus);

  statuses.forEach(emitStatus);

  expect(changes).toEqual(expectedChanges);
});

it("reports nothing to a removed listener", () => {
  const { emitStatus, changes, unsubscribe } = launchApp("active");

  unsubscribe();
  emitStatus("background");

  expect(changes).toEqual([]);
});
