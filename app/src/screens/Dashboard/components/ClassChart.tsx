import { useIsFocused } from "@react-navigation/native";
import { type Dashboard, goodCopies } from "@textbook-tracker/domain";
import { type ReactElement, Suspense, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ErrorBoundary } from "../../../components/ErrorBoundary";
import { Card, Skeleton, Text } from "../../../components/UI";
import { inline, space } from "../../../constants/layout";
import { strings } from "../../../constants/strings";
import { usePalette } from "../../../hooks/usePalette";
import { Bars, canDraw } from "./drawing";
import { ProgressLine } from "./ProgressLine";

const words = strings.figures;
const height = 140;

interface Props {
  classes: Dashboard["byClass"];
}

/** The lines of text carry every value, so nothing is lost where the bars cannot be drawn. */
export function ClassChart({ classes }: Props): ReactElement {
  return (
    <Card label={words.dashboard.byClass}>
      {canDraw() && (
        <ErrorBoundary fallback={false}>
          <Drawing classes={classes} />
        </ErrorBoundary>
      )}
      {classes.map((row) => (
        <ProgressLine key={row.class} name={words.className(row.class)} progress={row} />
      ))}
    </Card>
  );
}

function Drawing({ classes }: Props): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  // In a browser Skia works on every frame, and fails on the empty canvas of a hidden tab.
  const isInView = useIsFocused() && width > 0;
  const colors = { allocated: palette.border, good: palette.primary.fill };
  const bars = classes.map((row) => ({ allocated: row.allocated, good: goodCopies(row) }));

  return (
    <View aria-hidden style={styles.drawing}>
      <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Suspense fallback={<Skeleton height={height} />}>
          {isInView && <Bars bars={bars} width={width} height={height} colors={colors} />}
        </Suspense>
      </View>
      <View style={styles.axis}>
        {classes.map((row) => (
          <Text
            key={row.class}
            variant="caption"
            tone="muted"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.tick}
          >
            {row.class}
          </Text>
        ))}
      </View>
      <View style={styles.legend}>
        <LegendKey color={colors.good} label={words.dashboard.goodCopies} />
        <LegendKey color={colors.allocated} label={words.measures.allocated} />
      </View>
    </View>
  );
}

function LegendKey({ color, label }: { color: string; label: string }): ReactElement {
  return (
    <View style={inline}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption" tone="muted" style={styles.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { gap: space.xs, marginBottom: space.sm },
  axis: { flexDirection: "row" },
  tick: { flex: 1 },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md, marginTop: space.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  shrink: { flexShrink: 1 },
});
