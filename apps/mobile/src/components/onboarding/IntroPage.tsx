import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { useSafePadding } from "../../hooks/useSafePadding";
import { useScreenSize } from "../../hooks/useScreenSize";
import { palettes, spacing } from "../../theme";
import { Landscape } from "../artwork/Landscape";
import { Text } from "../ui";
import { ListeningPicture, MoodsPicture, PICTURE_HEIGHT, SealsPicture } from "./IntroPictures";

const SWIPE_DISTANCE = 40;

const INTRO_CONTENT = {
  seals: {
    palette: "sunrise",
    Picture: SealsPicture,
    title: "Walk with the Word",
    message: "Each quarter of your daily step goal holds a sealed verse of Scripture.",
  },
  moods: {
    palette: "anxious",
    Picture: MoodsPicture,
    title: "Come as you are",
    message: "Say how you feel, and the day’s verses are chosen to meet you there.",
  },
  listening: {
    palette: "weary",
    Picture: ListeningPicture,
    title: "Listen as you go",
    message: "Verses are read aloud, even offline. No account, and it all stays on your phone.",
  },
} as const;

interface IntroPageProps {
  topic: keyof typeof INTRO_CONTENT;
  /** `pageOffset` is 1 for the next page and -1 for the previous one. */
  onSwipe(pageOffset: number): void;
  children: ReactNode;
}

export function IntroPage({ topic, onSwipe, children }: IntroPageProps): ReactNode {
  const { palette, Picture, title, message } = INTRO_CONTENT[topic];
  const { paddingTop, paddingBottom } = useSafePadding();
  const scale = useScreenSize().isShort ? 0.6 : 1;
  const isFocused = useIsFocused();
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd((event, isCompleted) => {
      if (isCompleted) onSwipe(event.translationX < 0 ? 1 : -1);
    });

  const footer = (
    <View style={[styles.footer, { paddingBottom }]}>
      <View aria-hidden style={{ height: PICTURE_HEIGHT * scale }}>
        <Picture scale={scale} />
      </View>
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={[styles.message, { marginBottom: spacing.md * scale }]}>
        {message}
      </Text>
      {children}
    </View>
  );

  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: palettes[palette].ridges[2] }}
      contentContainerStyle={styles.page}
    >
      {isFocused && <StatusBar style="light" />}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false} style={styles.page}>
          <Landscape
            palette={palette}
            scale={scale}
            sunRadius={44}
            hasPath={topic === "seals"}
            groundClearance={52}
            footer={footer}
            style={styles.page}
          >
            <Text variant="heading" align="center" style={{ marginTop: paddingTop + spacing.lg * scale }}>
              Lampway
            </Text>
          </Landscape>
        </View>
      </GestureDetector>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, borderRadius: 0 },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  message: { alignSelf: "center", maxWidth: 310 },
});
