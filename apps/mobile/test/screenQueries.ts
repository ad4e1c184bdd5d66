import type { Translation } from "@lampway/core";
import { screen, within } from "@testing-library/react-native";

import { getVerseLibrary } from "../src/storage/verseLibraries";

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole("button", { name });
}

export function getRadio(name: string | RegExp) {
  return screen.getByRole("radio", { name });
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole("heading", { name });
}

export function getVerseText(verseId: string, translation: Translation = "web") {
  return getVerseLibrary(translation).getVerse(verseId).text;
}

/** Returns, for each label, the figure that a screen reader reads with it as one element. */
export function getMetricValues(...labels: string[]) {
  return labels.map((label) => {
    let group = screen.getByText(label).parent!;
    while (!group.props.accessible) group = group.parent!;
    return within(group).getByText(/^\d/).props.children;
  });
}

/** Searches the text and string props of every mounted element, hidden ones and covered screens included. */
export function listMountedVerseIds(verseIds: readonly string[]) {
  const mountedText = screen.UNSAFE_root.findAll((element) => typeof element.type === "string")
    .flatMap((element) => [...element.children, ...Object.values(element.props)])
    .filter((value) => typeof value === "string")
    .join("\n");
  return verseIds.filter((verseId) => mountedText.includes(getVerseText(verseId)));
}
