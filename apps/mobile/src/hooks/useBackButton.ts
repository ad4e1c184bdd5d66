import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { BackHandler } from "react-native";

/** Replaces the action of Android's back button while the screen is focused. Null keeps the default action. */
export function useBackButton(onPress: (() => void) | null): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || onPress === null) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onPress]);
}
