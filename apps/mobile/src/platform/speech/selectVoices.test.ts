import { createAndroidVoice, createAppleVoice } from "../../../test/deviceMocks/systemVoices";
import { selectVoices } from "./selectVoices";

const DANIEL = createAppleVoice("com.apple.voice.compact.en-GB.Daniel", "en-GB");
const KAREN = createAppleVoice("com.apple.voice.compact.en-AU.Karen", "en-AU");
const SAMANTHA = createAppleVoice("com.apple.voice.compact.en-US.Samantha", "en-US");

it.each([
  ["another language's voice", createAppleVoice("com.apple.voice.compact.ru-RU.Milena", "ru-RU")],
  ["a network voice", createAndroidVoice("en-us-x-iob-network", "en-US")],
  ["a sound-effect voice", createAppleVoice("com.apple.speech.synthesis.voice.Zarvox", "en-US")],
  ["a screen reader voice", createAppleVoice("com.apple.eloquence.en-US.Grandma", "en-US")],
])("leaves out %s", (_description, systemVoice) => {
  expect(selectVoices([systemVoice], "en-US")).toEqual([]);
});

it.each([
  ["en-GB", ["Daniel", "Samantha", "Karen"]],
  ["ru-RU", ["Samantha", "Karen", "Daniel"]],
])("orders the accents for the device locale %s", (languageTag, expectedNames) => {
  const voices = selectVoices([KAREN, SAMANTHA, DANIEL], languageTag);

  expect(voices.map((voice) => voice.name)).toEqual(expectedNames);
});

it("orders the voices of one accent by quality", () => {
  const evan = createAppleVoice("com.apple.voice.enhanced.en-US.Evan", "en-US", "Enhanced");
  const zoe = createAppleVoice("com.apple.voice.premium.en-US.Zoe", "en-US");

  expect(selectVoices([SAMANTHA, evan, zoe], "en-US")).toMatchObject([
    { name: "Zoe", description: "United States · Premium" },
    { name: "Evan", description: "United States · Enhanced" },
    { name: "Samantha", description: "United States" },
  ]);
});

it("keeps only the larger size of a voice that is listed twice", () => {
  const smallerSamantha = createAppleVoice("com.apple.voice.super-compact.en-US.Samantha", "en-US");

  expect(selectVoices([smallerSamantha, SAMANTHA], "en-US")).toMatchObject([
    { id: "com.apple.voice.compact.en-US.Samantha" },
  ]);
});

it("numbers the voices that are named by their id", () => {
  const systemVoices = [
    createAndroidVoice("en-gb-x-gba-local", "en-GB"),
    createAndroidVoice("en-us-x-iob-local", "en-US"),
    createAndroidVoice("en-US-language", "en-US"),
  ];

  expect(selectVoices(systemVoices, "en-US")).toEqual([
    { id: "en-US-language", name: "Voice 1", description: "United States" },
    { id: "en-us-x-iob-local", name: "Voice 2", description: "United States" },
    { id: "en-gb-x-gba-local", name: "Voice 3", description: "United Kingdom" },
  ]);
});

it("describes a voice with no known accent as English", () => {
  expect(selectVoices([createAndroidVoice("en", "en")], "en-US")).toMatchObject([{ description: "English" }]);
});
