import { Platform } from "react-native";

/** Defines the suite only under that platform's Jest preset. */
export function describeOnPlatform(platform: "ios" | "android", defineSuite: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineSuite);
}
