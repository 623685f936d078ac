import { countOf, type ConsignmentLine } from "@textbook-tracker/domain";
import { type ReactElement, type ReactNode, useCallback, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Sheet } from "../../../components/Modals";
import { Button, ChoiceChips, Screen, Text } from "../../../components/UI";
import { space } from "../../../constants/layout";
import { strings } from "../../../constants/strings";
import { useCounter, useDirectory, useWorkspace } from "../../../hooks/useRecords";
import { useScrollProps } from "../../../hooks/useScrollProps";
import { CodeEntry } from "../../../scanner";
import { notify } from "../../../state/notices";
import type { ConsignmentView } from "../../../sync/records";
import { explainError } from "../../../utils/explain";
import { useReads } from "../useReads";
import { nameOfConsignment, nameOfTitle } from "../wording";
import { CountSheet } from "./CountSheet";
import { LastReadCard } from "./LastReadCard";
import { LateLabels } from "./LateLabels";
import { TallyCard } from "./TallyCard";
import { Viewfinder } from "./Viewfinder";

const words = strings.receiving;

const finishedAmong = (lines: ConsignmentLine[] = []): Set<string> =>
  new Set(lines.filter((line) => countOf(line) >= line.expected).map((line) => line.titleId));

interface Props {
  consignment: ConsignmentView;
  onDone: () => void;
  action?: ReactNode;
}

export function Counting({ consignment, onDone, action }: Props): ReactElement {
  const { records } = useWorkspace();
  const { titles } = useDirectory();
  const counter = useCounter(consignment.id);
  const scrollProps = useScrollProps();
  // Only a read reorders the list, so that a card never moves from under a thumb on its stepper.
  const [finished, setFinished] = useState(() => finishedAmong(consignment.lines));
  const reads = useReads(counter, () =>
    setFinished(finishedAmong(records.consignment(consignment.id)?.lines)),
  );
  const [editedId, setEditedId] = useState<string | null>(null);

  const step = useCallback(
    (titleId: string, by: number): void => {
      counter.adjust(titleId, by).catch((error: unknown) => notify(explainError(error), "error"));
    },
    [counter],
  );

  const nameOf = (titleId: string): string => nameOfTitle(titles, titleId);
  const lastTitleId = reads.last && reads.last.kind !== "failed" ? reads.last.titleId : null;
  const rankOf = ({ titleId }: ConsignmentLine): number =>
    titleId === lastTitleId ? -1 : Number(finished.has(titleId));
  const lines = [...consignment.lines].sort((a, b) => rankOf(a) - rankOf(b));
  const edited = lines.find((line) => line.titleId === editedId);
  const [question] = reads.unanswered;
  const paused = Boolean(edited ?? question);

  return (
    <Screen
      title={strings.common.tabs.Scan}
      subtitle={nameOfConsignment(consignment)}
      action={action}
      scroll={false}
      footer={
        <>
          <CodeEntry onCode={reads.read} paused={paused} />
          <Button label={strings.common.done} onPress={onDone} />
        </>
      }
    >
      <FlatList
        {...scrollProps}
        data={lines}
        keyExtractor={(line) => line.titleId}
        removeClippedSubviews={false}
        ListHeaderComponent={
          <View style={styles.top}>
            <Viewfinder paused={paused} onShown={reads.read} />
            <LastReadCard
              read={reads.last}
              titleName={lastTitleId && nameOf(lastTitleId)}
              onUndo={reads.undo}
            />
            <LateLabels counter={counter} />
            {reads.choices.map((choice) => (
              <ChoiceChips
                key={choice.isbn}
                label={words.countingAs}
                options={choice.titleIds.map((value) => ({ value, label: nameOf(value) }))}
                value={choice.titleId}
                onChange={(titleId) => reads.choose(choice, titleId)}
              />
            ))}
          </View>
        }
        renderItem={({ item }) => (
          <TallyCard {...item} name={nameOf(item.titleId)} onStep={step} onEdit={setEditedId} />
        )}
      />
      {edited && (
        <CountSheet
          name={nameOf(edited.titleId)}
          line={edited}
          counter={counter}
          onClose={() => setEditedId(null)}
        />
      )}
      {question && (
        <Sheet visible title={words.whichTitle} onClose={reads.dropUnanswered}>
          <Text tone="muted">{words.whichTitleHint}</Text>
          {question.titleIds.map((titleId) => (
            <Button
              key={titleId}
              variant="dashed"
              label={nameOf(titleId)}
              onPress={() => reads.choose(question, titleId)}
            />
          ))}
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { gap: space.md } });
