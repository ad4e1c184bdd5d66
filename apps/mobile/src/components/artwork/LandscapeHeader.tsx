import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useScreenSize } from "../../hooks/useScreenSize";
import { spacing } from "../../theme";
import { IconButton, PageTitle, XIcon } from "../ui";
import { Landscape } from "./Landscape";

interface LandscapeHeaderProps {
  overline: string;
  title: string;
  onClose?(): void;
}

export function LandscapeHeader({ overline, title, onClose }: LandscapeHeaderProps): ReactNode {
  const { isShort } = useScreenSize();
  return (
    <Landscape palette="sunrise" scale={isShort ? 0.4 : 0.65} skyClearance={84} groundClearance={34}>
      <View style={[styles.row, { padding: isShort ? spacing.md : spacing.gutter }]}>
        <View style={styles.title}>
          <PageTitle overline={overline} title={title} />
        </View>
        {onClose && <IconButton icon={XIcon} label="Close" onPress={onClose} />}
      </View>
    </Landscape>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-start", paddingBottom: 0 },
  title: { flex: 1 },
});
