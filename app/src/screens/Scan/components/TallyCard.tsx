import { countOf, type ConsignmentLine } from "@textbook-tracker/domain";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button, Card, IconButton, ProgressBar, Tag, Text } from "../../../components/UI";
import { inline } from "../../../constants/layout";
import { strings } from "../../../constants/strings";

const { receiving: words, common } = strings;

interface Props extends ConsignmentLine {
  name: string;
  onStep: (titleId: string, by: number) => void;
  onEdit: (titleId: string) => void;
}

/** It takes the line's figures one by one, so that a read redraws only its own title. */
export const TallyCard = memo(function TallyCard(props: Props): ReactElement {
  const { titleId, name, expected, scanned, byHand, markedDamaged, onStep, onEdit } = props;
  const count = countOf(props);
  const tone = count < expected ? "primary" : count === expected ? "success" : "warning";
  return (
    <Card label={name}>
      <View style={inline}>
        <Text variant="cardTitle" style={styles.fill}>
          {name}
        </Text>
        <Text variant="figure" tone={tone}>
          {words.fraction(count, expected)}
        </Text>
      </View>
      <ProgressBar label={name} value={count} max={expected} tone={tone} />
      <View style={styles.notes}>
        <Text tone="muted">{words.sources(scanned, byHand)}</Text>
        {count === expected && <Tag tone="success" label={words.complete} />}
        {count > expected && <Tag tone="warning" label={words.excess(count - expected)} />}
        {markedDamaged > 0 && <Tag tone="error" label={words.damagedCopies(markedDamaged)} />}
      </View>
      <View style={inline}>
        <IconButton
          icon="remove"
          tone="primary"
          variant="tinted"
          label={common.decrease(name)}
          disabled={count === 0}
          onPress={() => onStep(titleId, -1)}
        />
        <Button
          variant="text"
          label={words.edit}
          aria-label={common.labelled(words.edit, name)}
          style={styles.fill}
          onPress={() => onEdit(titleId)}
        />
        <IconButton
          icon="add"
          tone="primary"
          variant="tinted"
          label={common.increase(name)}
          onPress={() => onStep(titleId, 1)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 }, notes: { ...inline, flexWrap: "wrap" } });
