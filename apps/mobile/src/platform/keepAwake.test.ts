import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { createKeepAwake } from "./keepAwake";

const mockActiveTags = new Set();

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async (tag) => mockActiveTags.add(tag)),
  deactivateKeepAwake: jest.fn(async (tag) => mockActiveTags.delete(tag)),
}));

const logger = { logError: jest.fn() };
const keepAwake = createKeepAwake(logger);

beforeEach(() => mockActiveTags.clear());

it("lets the screen sleep once the request is released", () => {
  const releaseRequest = keepAwake.keepScreenAwake();

  releaseRequest();

  expect(mockActiveTags.size).toBe(0);
});

it("keeps the screen awake while another request is held", () => {
  const releaseFirstRequest = keepAwake.keepScreenAwake();
  keepAwake.keepScreenAwake();

  releaseFirstRequest();

  expect(mockActiveTags.size).toBe(1);
});

it.each([
  ["keepAwake.activate", activateKeepAwakeAsync],
  ["keepAwake.deactivate", deactivateKeepAwake],
])("logs a failure of %s", async (operation, nativeCall) => {
  const error = new Error("The current activity is no longer available");
  jest.mocked(nativeCall).mockRejectedValueOnce(error);

  const releaseRequest = keepAwake.keepScreenAwake();
  releaseRequest();
  await new Promise(setImmediate);

  expect(logger.logError).toHaveBeenLastCalledWith(operation, error);
});
