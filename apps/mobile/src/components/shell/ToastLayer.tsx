import { useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppStore } from "../../hooks/useAppStore";
import { useSafePadding } from "../../hooks/useSafePadding";
import { useRuntime } from "../../providers/RuntimeProvider";
import { sizes, spacing } from "../../theme";
import { ToastBar } from "../ui";

const MESSAGE_DURATION_MS = 5_000;
const ACTION_DURATION_MS = 10_000;

const UNHEARD_MESSAGES = { muted: "Your volume is off.", failed: "This verse couldn’t be read aloud." };

/** Stays until it is used or dismissed, because the phone may be in a pocket. */
function UnheardVerseToast(): ReactNode {
  const { playback } = useRuntime();
  const unheard = useAppStore("playback", (state) => state.unheard);
  if (unheard === null) return null;
  return (
    <ToastBar
      message={UNHEARD_MESSAGES[unheard.cause]}
      action={{ label: "Tap to hear", onPress: () => void playback.playVerse(unheard.verse) }}
      onDismiss={playback.dismissUnheard}
    />
  );
}

function TimedToast(): ReactNode {
  const { services, stores } = useRuntime();
  const { toast } = useAppStore("toast", (state) => state);

  useEffect(() => {
    if (toast === null) return;
    const durationMs = toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    return services.clock.startTimer(durationMs, () => stores.toast.setState({ toast: null }));
  }, [toast, services, stores]);

  return toast && <ToastBar {...toast} onDismiss={() => stores.toast.setState({ toast: null })} />;
}

interface ToastLayerProps {
  /** "top" is below the navigation bar, for screens whose controls are at the bottom. */
  position: "top" | "bottom";
  children: ReactNode;
}

/** Each screen draws the toasts itself, because on iOS a modal screen covers anything drawn beside the navigator. */
export function ToastLayer({ position, children }: ToastLayerProps): ReactNode {
  const isFocused = useIsFocused();
  const { paddingTop } = useSafePadding();
  const offset = position === "top" ? { top: paddingTop + sizes.touchTarget + spacing.sm } : { bottom: spacing.gap };

  return (
    <View style={styles.screen}>
      {children}
      {isFocused && (
        <View style={[styles.toasts, offset]}>
          <UnheardVerseToast />
          <TimedToast />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
  toasts: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    gap: spacing.sm,
    pointerEvents: "box-none",
  },
});
