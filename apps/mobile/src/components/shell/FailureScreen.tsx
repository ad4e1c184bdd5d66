import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";

import { CardFan } from "../artwork/CardFan";
import { CenteredMessage, RefreshCwIcon, ScrollScreen } from "../ui";

const MESSAGES = {
  readFailed: {
    title: "We couldn’t open your history",
    message: "Nothing has been erased. If your phone is nearly full, free some space, then try again.",
  },
  newerFormat: {
    title: "Please update Lampway",
    message: "Your history was saved by a newer version. It is safe, and will open after you update.",
  },
  renderFailed: {
    title: "Something went wrong",
    message: "Your steps and verses are safe on this phone.",
  },
};

export function FailureScreen({ cause, onRetry }: { cause: keyof typeof MESSAGES; onRetry(): void }): ReactNode {
  // The error boundary can replace the root layout before the layout has hidden the splash screen.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ScrollScreen>
      <CenteredMessage
        {...MESSAGES[cause]}
        artwork={<CardFan icon={RefreshCwIcon} />}
        action={{ label: "Try again", onPress: onRetry }}
      />
    </ScrollScreen>
  );
}
