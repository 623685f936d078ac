import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../constants/colors";
import { inline, radius, space } from "../../constants/layout";
import { usePalette } from "../../hooks/usePalette";
import { Icon, type IconName, toneIcons } from "./Icon";
import { Text } from "./Text";

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

/** A status: always an icon and a word as well as a colour. */
export function Tag({ label, tone, icon = toneIcons[tone] }: Props): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: usePalette()[tone].tint }]}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.word}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    ...inline,
    gap: space.xs,
    alignSelf: "flex-start",
    maxWidth: "100%",
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  word: { flexShrink: 1, fontWeight: "600" },
});
