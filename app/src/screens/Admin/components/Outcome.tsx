import { type ImportOutcome, placeOfFault } from "@textbook-tracker/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Banner, Text } from "../../../components/UI";
import { inline } from "../../../constants/layout";
import { strings } from "../../../constants/strings";
import { formatCount } from "../../../utils/format";

const words = strings.admin.files;

export function Outcome({ outcome }: { outcome: ImportOutcome }): ReactElement {
  if (outcome.status === "refused") {
    const { faults, faultCount } = outcome;
    return (
      <>
        <Banner
          tone="error"
          title={words.refused(faultCount)}
          message={words.refusedHint(faults.length, faultCount)}
        />
        {faults.map((fault, index) => (
          <View key={index}>
            {fault.row !== undefined && <Text variant="label">{placeOfFault(fault)}</Text>}
            <Text>{fault.message}</Text>
          </View>
        ))}
      </>
    );
  }
  const { status, added, changed, ignoredColumns } = outcome;
  const checked = added + changed > 0 ? words.checked : words.nothingNew;
  return (
    <>
      <Banner
        tone={status === "loaded" ? "success" : "primary"}
        message={status === "loaded" ? words.loaded : checked}
      />
      {(["added", "changed", "unchanged"] as const).map((count) => (
        <View key={count} accessible style={styles.count}>
          <Text>{words.counts[status][count]}</Text>
          <Text variant="cardTitle">{formatCount(outcome[count])}</Text>
        </View>
      ))}
      {ignoredColumns.length > 0 && (
        <Banner tone="warning" message={words.ignored(ignoredColumns.join(", "))} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ count: { ...inline, justifyContent: "space-between" } });
