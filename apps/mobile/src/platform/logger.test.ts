import { createLogger } from "./logger";

it("names the failed operation in the console", () => {
  const writeWarning = jest.spyOn(console, "warn").mockImplementation(() => {});
  const error = new Error("Disk full");

  createLogger().logError("storage.write", error);

  expect(writeWarning).toHaveBeenCalledWith("Lampway: storage.write failed", error);
});
