import { goodCopies, type Progress } from "@textbook-tracker/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/UI";
import { inline, space } from "../../../constants/layout";
import { strings } from "../../../constants/strings";

const words = strings.figures;

interface Props {
  name: string;
  progress: Progress;
}

/** "Class 5   95 of 100   95.0%" */
export function ProgressLine({ name, progress }: Props): ReactElement {
  return (
    <View accessible style={inline}>
      <View style={styles.words}>
        <Text variant="label" style={styles.shrink}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {words.outOf(goodCopies(progress), progress.allocated)}
        </Text>
      </View>
      <Text variant="label" style={styles.percent}>
        {words.percent(progress.percent)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  words: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  shrink: { flexShrink: 1 },
  percent: { minWidth: 56, textAlign: "right", fontVariant: ["tabular-nums"] },
});
