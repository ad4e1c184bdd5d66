import { Stack, type NativeStackNavigationOptions } from "expo-router";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useNavigationRequests } from "../../hooks/useNavigationRequests";
import { useIsOnboarded } from "../../hooks/useToday";
import { useUnsealFeedback } from "../../hooks/useUnsealFeedback";
import { useWriteFailureToast } from "../../hooks/useWriteFailureToast";
import { ToastLayer } from "./ToastLayer";

/** The screen underneath stays laid out, so it shows through a backdrop and a list keeps its position. */
const OVERLAY_OPTIONS: NativeStackNavigationOptions = { presentation: "transparentModal", animation: "fade" };

const SHEET_ROUTES = [
  "mood",
  "share/[verseId]",
  "settings/goal",
  "settings/reminder",
  "settings/voice",
  "settings/speed",
  "settings/translation",
  "settings/reset",
  "backup/export",
];

function OnboardedEffects(): null {
  useNavigationRequests();
  useUnsealFeedback();
  useWriteFailureToast();
  return null;
}

export function RootStack(): ReactNode {
  const isOnboarded = useIsOnboarded();
  const slideUpOptions: NativeStackNavigationOptions = {
    animation: useReducedMotion() ? "fade" : "slide_from_bottom",
    gestureEnabled: false,
  };

  return (
    <>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          route.name === "(tabs)" ? children : <ToastLayer position="top">{children}</ToastLayer>
        }
      >
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="today" options={{ animation: "none" }} />
          <Stack.Screen name="history" />
          <Stack.Screen name="kept/[verseId]" options={OVERLAY_OPTIONS} />
          {/* Modal, so that an automatic reading also covers an open sheet. */}
          <Stack.Screen name="verse/[date]/[index]" options={{ presentation: "fullScreenModal", animation: "fade" }} />
          <Stack.Screen name="walk" options={slideUpOptions} />
          <Stack.Screen name="upgrade" options={slideUpOptions} />
          {SHEET_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={OVERLAY_OPTIONS} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Screen name="backup/import" options={OVERLAY_OPTIONS} />
      </Stack>
      {isOnboarded && <OnboardedEffects />}
    </>
  );
}
