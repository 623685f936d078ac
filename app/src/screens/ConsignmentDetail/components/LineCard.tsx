import type { ConsignmentLine, Discrepancy } from "@textbook-tracker/domain";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card, DetailRow, Tag, Text } from "../../../components/UI";
import { inline } from "../../../constants/layout";
import { strings } from "../../../constants/strings";
import { formatCount } from "../../../utils/format";

const words = strings.tracking.detail;
const MISMATCHES = ["short", "excess", "damaged"] as const;

interface Props extends PropsWithChildren {
  name: string;
  line: ConsignmentLine;
  accepted: number | undefined;
  discrepancy: Discrepancy | undefined;
}

function Figure({
  label,
  value,
  note,
}: {
  label: string;
  value?: number;
  note?: string;
}): ReactElement {
  return (
    <View style={styles.figure}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="figure">{value === undefined ? "–" : formatCount(value)}</Text>
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export function LineCard({ name, line, accepted, discrepancy, children }: Props): ReactElement {
  const resolution = discrepancy?.resolution;
  return (
    <Card>
      <Text variant="cardTitle">{name}</Text>
      <View style={styles.row}>
        <Figure label={words.expected} value={line.expected} />
        <Figure
          label={words.scanned}
          value={line.scanned}
          note={line.byHand ? words.byHand(line.byHand) : undefined}
        />
        <Figure label={words.accepted} value={accepted} />
      </View>
      {discrepancy && (
        <View style={styles.row}>
          {MISMATCHES.filter((kind) => discrepancy[kind] > 0).map((kind) => (
            <Tag
              key={kind}
              tone={kind === "excess" ? "warning" : "error"}
              label={words[kind](discrepancy[kind])}
            />
          ))}
          {resolution && <Tag tone="success" label={words.resolved[resolution.kind]} />}
        </View>
      )}
      {discrepancy?.line.remark ? (
        <DetailRow icon="chatbubble-outline" text={discrepancy.line.remark} />
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { ...inline, alignItems: "flex-start", flexWrap: "wrap" },
  figure: { flexGrow: 1, flexBasis: 76 },
});
