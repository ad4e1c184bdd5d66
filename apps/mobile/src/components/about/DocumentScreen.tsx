import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useCloseScreen } from "../../hooks/useCloseScreen";
import { spacing } from "../../theme";
import { Card, NavigationBar, PageTitle, ScrollScreen, Text } from "../ui";
import type { Document } from "./documents";

export function DocumentScreen({ document }: { document: Document }): ReactNode {
  return (
    <ScrollScreen header={<NavigationBar action="back" onPress={useCloseScreen()} />}>
      <PageTitle title={document.title} subtitle={document.summary} />
      {document.sections.map(({ heading, body }) => (
        <Card key={heading} style={styles.section}>
          <Text variant="bodyStrong" role="heading">
            {heading}
          </Text>
          <Text color="textSecondary">{body}</Text>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
