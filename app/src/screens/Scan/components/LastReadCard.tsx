import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Icon, Text, toneIcons } from "../../../components/UI";
import type { Tone } from "../../../constants/colors";
import { inline, radius, space } from "../../../constants/layout";
import { strings } from "../../../constants/strings";
import { usePalette } from "../../../hooks/usePalette";
import type { LastRead } from "../useReads";

const words = strings.receiving;

interface Props {
  read: LastRead | null;
  titleName: string | null;
  onUndo: () => void;
}

function describeRead({ read, titleName }: Props): [tone: Tone, headline: string, detail: string] {
  if (!read) return ["primary", words.start, words.startHint];
  if (read.kind === "failed") return ["error", words.notCounted, read.message];
  const detail = titleName ?? read.code;
  if (read.isUndone) return ["muted", words.undone, detail];
  if (read.kind === "ok") return ["success", words.added(read.qty), detail];
  return [read.kind === "duplicate" ? "warning" : "error", words.flags[read.kind], detail];
}

export function LastReadCard(props: Props): ReactElement {
  const { read, onUndo } = props;
  const [tone, headline, detail] = describeRead(props);
  return (
    <View
      role="status"
      aria-live="polite"
      aria-label={words.lastRead}
      style={[styles.card, { backgroundColor: usePalette()[tone].tint }]}
    >
      <Icon name={toneIcons[tone]} tone={tone} size={32} />
      <View style={styles.words}>
        <Text variant={read ? "figure" : "section"} tone={tone}>
          {headline}
        </Text>
        <Text numberOfLines={4}>{detail}</Text>
      </View>
      {read?.kind === "ok" && !read.isUndone && (
        <Button variant="text" tone={tone} label={words.undo} onPress={onUndo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...inline, minHeight: 88, padding: space.md, borderRadius: radius.lg },
  words: { flex: 1 },
});
