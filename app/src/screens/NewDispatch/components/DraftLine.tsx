import { MAX_LINE_COPIES, type Dispatch } from "@textbook-tracker/domain";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Banner, Card, DetailRow, IconButton, NumberField, Text } from "../../../components/UI";
import { inline } from "../../../constants/layout";
import { strings } from "../../../constants/strings";
import { useTitleName } from "../../../hooks/useTitleName";
import { withLine, withoutLine } from "../draft";
import type { EditDraft } from "../useDraft";

const words = strings.tracking.dispatch;

interface Props {
  line: Dispatch["lines"][number];
  bundleCount: number;
  /** The warehouse keeps no balance. */
  balance: number | undefined;
  error: string | undefined;
  edit: EditDraft;
}

export function DraftLine({
  line: { titleId, quantity },
  bundleCount,
  balance,
  error,
  edit,
}: Props): ReactElement {
  const name = useTitleName()(titleId);
  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="cardTitle" style={styles.name}>
          {name}
        </Text>
        <IconButton
          icon="trash-outline"
          tone="error"
          label={words.remove(name)}
          onPress={() => edit((draft) => withoutLine(draft, titleId))}
        />
      </View>
      <NumberField
        label={words.copies}
        aria-label={strings.common.labelled(words.copies, name)}
        value={quantity}
        max={MAX_LINE_COPIES}
        error={error}
        onChange={(copies) => edit((draft) => withLine(draft, titleId, copies))}
      />
      {bundleCount > 0 && (
        <DetailRow icon="cube-outline" text={strings.tracking.bundles(bundleCount)} />
      )}
      {balance !== undefined && quantity > balance && (
        <Banner tone="warning" message={words.overBalance(balance)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: inline, name: { flex: 1 } });
