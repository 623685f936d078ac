import { summarize, type ConsignmentSummary } from "@textbook-tracker/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { inline } from "../constants/layout";
import { strings } from "../constants/strings";
import type { ConsignmentView } from "../sync/records";
import { formatDate } from "../utils/format";
import { StatusTag } from "./StatusTag";
import { DetailRow, Tag } from "./UI";

const words = strings.tracking;

export type Facts = ConsignmentView | ConsignmentSummary;

/** Where a consignment stands, whom it is between and how big it is. Goes inside a card. */
export function ConsignmentFacts({ consignment }: { consignment: Facts }): ReactElement {
  const { status, from, to, dispatchedAt } = consignment;
  const held = "lines" in consignment ? consignment : undefined;
  const { lineCount, expected } = "lines" in consignment ? summarize(consignment) : consignment;
  const copies = strings.common.copies(expected);
  return (
    <>
      <View style={styles.tags}>
        <StatusTag status={status} isCancelRequested={held?.isCancelRequested} />
        {held && held.unsentCount > 0 && (
          <Tag tone="accent" icon="cloud-upload-outline" label={words.unsent} />
        )}
      </View>
      <DetailRow icon="business-outline" text={words.from(from.name)} />
      <DetailRow icon="location-outline" text={words.to(to.name)} />
      <DetailRow
        icon="book-outline"
        text={[words.titles(lineCount), copies, formatDate(dispatchedAt)].join(" · ")}
      />
    </>
  );
}

const styles = StyleSheet.create({ tags: { ...inline, flexWrap: "wrap" } });
