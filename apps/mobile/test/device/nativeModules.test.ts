import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { Platform } from "react-native";

import * as audioRuntime from "../../modules/audio-runtime";
import * as stepCounter from "../../modules/step-counter";
import * as audioRuntimeMock from "../deviceMocks/audioRuntime";
import * as stepCounterMock from "../deviceMocks/stepCounter";

jest.mock("expo", () => ({ requireOptionalNativeModule: () => null }));

const MODULES = Platform.select({
  ios: [["audio-runtime", audioRuntime.getIosAudioRuntime, audioRuntimeMock.getIosAudioRuntime]],
  android: [
    ["audio-runtime", audioRuntime.getAndroidAudioRuntime, audioRuntimeMock.getAndroidAudioRuntime],
    ["step-counter", stepCounter.getStepCounter, stepCounterMock.getStepCounter],
  ],
});

function readModuleSource(directoryName) {
  const directory = path.join(
    __dirname,
    "../../modules",
    directoryName,
    Platform.select({ ios: "ios", android: "android/src" }),
  );
  const filePath = readdirSync(directory, { recursive: true }).find((entry) => /Module\.(kt|swift)$/.test(entry));
  return readFileSync(path.join(directory, filePath), "utf8");
}

// No compiler sees both sides. The adapters are tested against the mocks, so the mocks must have the native names.
describe.each(MODULES)("%s", (directoryName, getModule, getMock) => {
  function findNames(pattern) {
    return [...readModuleSource(directoryName).matchAll(pattern)].map((match) => match[1]).sort();
  }

  it("defines the same functions as its mock", () => {
    const functionNames = Object.keys(getMock()).filter((key) => !["addListener", "eventNames"].includes(key));

    expect(findNames(/Function(?:<\w+>)?\("(\w+)"\)/g)).toEqual(functionNames.sort());
  });

  it("defines the same events as its mock", () => {
    expect(findNames(/"(on[A-Z]\w+)"/g)).toEqual(getMock().eventNames);
  });

  it("is loaded by its native name", () => {
    const [moduleName] = findNames(/\bName\("(\w+)"\)/g);

    expect(getModule).toThrow(`Native module ${moduleName} is not linked`);
  });
});
