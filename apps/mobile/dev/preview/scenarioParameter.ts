import { Platform } from "react-native";

/** Removes the parameter from the address, so that a reload keeps what has happened since. */
function takeScenarioParameter(): string | null {
  const url = new URL(location.href);
  const value = url.searchParams.get("scenario");
  url.searchParams.delete("scenario");
  history.replaceState(history.state, "", url);
  return value;
}

export const scenarioParameter = Platform.OS === "web" ? takeScenarioParameter() : null;
