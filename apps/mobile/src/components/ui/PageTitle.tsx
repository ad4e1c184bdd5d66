import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

interface PageTitleProps {
  overline?: string;
  title: string;
  subtitle?: string;
}

export function PageTitle({ overline, title, subtitle }: PageTitleProps): ReactNode {
  return (
    <View>
      {overline !== undefined && (
        <Text variant="label" color="textSecondary">
          {overline}
        </Text>
      )}
      <Text variant="title" role="heading">
        {title}
      </Text>
      {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
    </View>
  );
}
