import type { ReactNode } from "react";
import { StyleSheet, TextInput, View } from "react-native";

import { getMaxFontScale, radii, sizes, spacing, textStyles, useColors } from "../../theme";
import { Icon, IconButton, SearchIcon, XIcon } from "../ui";

interface SearchFieldProps {
  value: string;
  onChange(query: string): void;
}

export function SearchField({ value, onChange }: SearchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Icon glyph={SearchIcon} color="textSecondary" size={18} />
      <TextInput
        aria-label="Search kept verses"
        placeholder="Search words or a reference"
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={getMaxFontScale("body")}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== "" && <IconButton icon={XIcon} label="Clear search" onPress={() => onChange("")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.gap,
    borderRadius: radii.control,
  },
  // It has no line height, which would push a single-line input's text off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
