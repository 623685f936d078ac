import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { inline } from "../constants/layout";
import { strings } from "../constants/strings";
import type { ConsignmentView } from "../sync/records";
import { formatDate } from "../utils/format";
import { StatusTag } from "./StatusTag";
import { DetailRow, Tag } from "./UI";

const words = strings.tracking;

/** Where a consignment stands, whom it is between and how big it is. Goes inside a card. */
export function ConsignmentFacts({ consignment }: { consignment: ConsignmentView }): ReactElement {
  const { status, isCancelRequested, unsentCount, from, to, lines, dispatchedAt } = consignment;
  const copies = strings.common.copies(lines.reduce((sum, line) => sum + line.expected, 0));
  return (
    <>
      <View style={styles.tags}>
        <StatusTag status={status} isCancelRequested={isCancelRequested} />
        {unsentCount > 0 && <Tag tone="accent" icon="cloud-upload-outline" label={words.unsent} />}
      </View>
      <DetailRow icon="business-outline" text={words.from(from.name)} />
      <DetailRow icon="location-outline" text={words.to(to.name)} />
      <DetailRow
        icon="book-outline"
        text={[words.titles(lines.length), copies, formatDate(dispatchedAt)].join(" · ")}
      />
    </>
  );
}

const styles = StyleSheet.create({ tags: { ...inline, flexWrap: "wrap" } });
