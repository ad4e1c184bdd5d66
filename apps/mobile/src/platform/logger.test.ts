import { createLogger } from "./logger";

it("names the failed operation in the console", () => {
  const writeError = jest.spyOn(console, "error").mockImplementation(() => {});
  const error = new Error("Disk full");

  createLogger().logError("storage.write", error);

  expect(writeError).toHaveBeenCalledWith("Lampway: storage.write failed", error);
});
