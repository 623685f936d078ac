import { REPORT_MEASURES, type ReportFigures } from "@textbook-tracker/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, type TextStyle, useWindowDimensions, View } from "react-native";
import { Text } from "../../../components/UI";
import type { Palette } from "../../../constants/colors";
import { radius, space } from "../../../constants/layout";
import { strings } from "../../../constants/strings";
import { useStyles } from "../../../hooks/useStyles";
import { formatCount } from "../../../utils/format";

const { measures } = strings.figures;
const narrowestForColumns = 280;
const longestAtFullSize = 7;
const tones = {
  allocated: undefined,
  received: undefined,
  short: "error",
  damaged: "warning",
} as const;

/** With very large text, each figure takes a line of its own. */
function useColumnsFit(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= narrowestForColumns;
}

export function ColumnHeadings(): ReactElement | null {
  const styles = useStyles(stylesFor);
  if (!useColumnsFit()) return null;
  return (
    <View aria-hidden style={[styles.cells, styles.headings]}>
      {REPORT_MEASURES.map((measure) => (
        <Text key={measure} variant="caption" tone="muted" style={[styles[measure], styles.bold]}>
          {measures[measure]}
        </Text>
      ))}
    </View>
  );
}

interface Props {
  name: string;
  detail?: string;
  figures: ReportFigures;
  isTotal?: boolean;
  isLast?: boolean;
}

/** The name has a line to itself, which leaves the whole width to the figures. */
export const ReportLine = memo(function ReportLine({
  name,
  detail,
  figures,
  isTotal,
  isLast,
}: Props): ReactElement {
  const styles = useStyles(stylesFor);
  const columnsFit = useColumnsFit();
  const cells = REPORT_MEASURES.map((measure) => {
    const count = formatCount(figures[measure]);
    return { measure, count, labelled: strings.common.labelled(measures[measure], count) };
  });
  const spoken = [name, detail, ...cells.map((cell) => cell.labelled)].filter(Boolean).join(", ");
  const isCrowded = cells.some(({ count }) => count.length > longestAtFullSize);

  return (
    <View
      accessible
      role="group"
      aria-label={spoken}
      style={[styles.line, isTotal && styles.total, isLast && styles.last]}
    >
      <Text variant="label">{name}</Text>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
      <View style={columnsFit && styles.cells}>
        {cells.map(({ measure, count, labelled }) => (
          <Text
            key={measure}
            variant={isCrowded ? "caption" : "body"}
            tone={figures[measure] > 0 ? tones[measure] : "muted"}
            style={[columnsFit && styles[measure], isTotal && styles.bold]}
          >
            {columnsFit ? count : labelled}
          </Text>
        ))}
      </View>
    </View>
  );
});

const stylesFor = (palette: Palette) => {
  const cell = { textAlign: "right", fontVariant: ["tabular-nums"] } satisfies TextStyle;
  return StyleSheet.create({
    headings: {
      padding: space.md,
      borderTopLeftRadius: radius.lg,
      borderTopRightRadius: radius.lg,
      backgroundColor: palette.surface,
    },
    line: {
      gap: 2,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderTopWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.surface,
    },
    total: { backgroundColor: palette.primary.tint },
    last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
    cells: { flexDirection: "row" },
    bold: { fontWeight: "600" },
    allocated: { ...cell, flex: 8 },
    received: { ...cell, flex: 8.5 },
    short: { ...cell, flex: 8 },
    damaged: { ...cell, flex: 7.5 },
  });
};
