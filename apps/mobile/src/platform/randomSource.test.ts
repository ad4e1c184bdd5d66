import { createRandomSource } from "./randomSource";

jest.mock("expo-crypto", () => ({ getRandomValues: (bytes) => bytes.fill(0x11) }));

it("builds a version 4 UUID from expo-crypto's bytes", () => {
  expect(createRandomSource().createUuid()).toBe("11111111-1111-4111-9111-111111111111");
});
