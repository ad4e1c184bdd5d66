import { formatShareText, getPaletteMood, type Mood } from "@lampway/core";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useCloseScreen } from "../../hooks/useCloseScreen";
import { useScreenSize } from "../../hooks/useScreenSize";
import { useShowToast } from "../../hooks/useShowToast";
import { useVerseLibrary } from "../../hooks/useVerses";
import { useRuntime } from "../../providers/RuntimeProvider";
import { spacing } from "../../theme";
import { Button, CopyIcon, ImageIcon, Sheet, TypeIcon } from "../ui";
import { SHARE_CARD_PIXELS, ShareCard } from "./ShareCard";

export function ShareSheet({ verseId, mood }: { verseId: string; mood: Mood | null }): ReactNode {
  const { sharing, logger } = useRuntime().services;
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const { isShort } = useScreenSize();
  const cardRef = useRef<View>(null);
  const [pendingFormat, setPendingFormat] = useState<"image" | "text" | null>(null);
  const verse = useVerseLibrary().getVerse(verseId);
  const text = formatShareText(verse);

  async function copyText(confirmation: string): Promise<void> {
    try {
      await sharing.copyText(text);
      showToast(confirmation);
      closeScreen();
    } catch (error) {
      logger.logError("copyText", error);
      showToast("We couldn’t copy this verse. Please try again.");
    }
  }

  async function shareVerse(format: "image" | "text"): Promise<void> {
    setPendingFormat(format);
    try {
      await (format === "image" ? sharing.shareViewImage(cardRef, SHARE_CARD_PIXELS) : sharing.shareText(text));
      closeScreen();
    } catch (error) {
      logger.logError("shareVerse", error);
      await copyText("Sharing isn’t available, so we copied the verse instead.");
    }
    setPendingFormat(null);
  }

  return (
    <Sheet title="Share this verse" onClose={closeScreen}>
      <ShareCard ref={cardRef} verse={verse} palette={getPaletteMood(verse, mood)} previewWidth={isShort ? 220 : 280} />
      <View style={styles.buttons}>
        <Button
          label="Share image"
          icon={ImageIcon}
          isBusy={pendingFormat === "image"}
          onPress={() => shareVerse("image")}
          style={styles.wideButton}
        />
        <Button
          label="Share text"
          variant="secondary"
          icon={TypeIcon}
          isBusy={pendingFormat === "text"}
          onPress={() => shareVerse("text")}
          style={styles.button}
        />
        <Button
          label="Copy"
          variant="secondary"
          icon={CopyIcon}
          onPress={() => copyText("Verse copied.")}
          style={styles.button}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  wideButton: { width: "100%" },
  button: { flexGrow: 1, minWidth: "42%" },
});
