import { DarkTheme, DefaultTheme, ThemeProvider, type ErrorBoundaryProps } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { FailureScreen } from "../src/components/shell/FailureScreen";
import { RootStack } from "../src/components/shell/RootStack";
import { useAppFonts } from "../src/hooks/useAppFonts";
import { useAppStore } from "../src/hooks/useAppStore";
import { useRuntime } from "../src/providers/RuntimeProvider";
import { useColors } from "../src/theme";

/** Puts the tabs under a screen that a link opens, so that there is somewhere to go back to. */
export const unstable_settings = { anchor: "(tabs)" };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { logger } = useRuntime().services;
  useEffect(() => logger.logError("render", error), [error, logger]);
  return <FailureScreen cause="renderFailed" onRetry={retry} />;
}

export default function RootLayout(): ReactNode {
  const { startApp } = useRuntime();
  const { background } = useColors();
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const hydration = useAppStore("status", (state) => state.hydration);
  const isLoading = !useAppFonts() || hydration === "loading";

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
        <StatusBar style="auto" />
        {hydration === "ready" ? <RootStack /> : <FailureScreen cause={hydration} onRetry={startApp} />}
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
