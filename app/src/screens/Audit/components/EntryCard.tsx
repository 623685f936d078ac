import type { AuditEntry, AuditPage } from "@textbook-tracker/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Card, DetailRow, IconDisc, Text } from "../../../components/UI";
import { inline, space } from "../../../constants/layout";
import { strings } from "../../../constants/strings";
import { formatDateTime } from "../../../utils/format";
import { describeEntry } from "../describeEntry";

const words = strings.audit;

const looks = {
  create: { name: "add", tone: "success" },
  update: { name: "create-outline", tone: "secondary" },
  status_change: { name: "swap-horizontal", tone: "primary" },
} as const;

interface Props {
  entry: AuditEntry;
  names: AuditPage["names"];
}

export const EntryCard = memo(function EntryCard({ entry, names }: Props): ReactElement {
  const { headline, subject, author, changes } = describeEntry(entry, names);
  return (
    <Card label={headline}>
      <View style={styles.head}>
        <IconDisc {...looks[entry.action]} />
        <View style={styles.words}>
          <Text variant="cardTitle">{headline}</Text>
          <Text tone="muted">{subject}</Text>
        </View>
      </View>
      <View>
        {changes.map(({ label, text }) => (
          <Text key={label}>
            <Text variant="label">{label}:</Text> {text}
          </Text>
        ))}
      </View>
      <View style={styles.details}>
        <DetailRow icon="person-outline" text={author} />
        <DetailRow icon="server-outline" text={words.serverTime(formatDateTime(entry.at))} />
        {entry.clientAt && (
          <DetailRow
            icon="phone-portrait-outline"
            text={words.phoneTime(formatDateTime(entry.clientAt))}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  head: { ...inline, gap: space.md },
  words: { flex: 1 },
  details: { gap: 2 },
});
