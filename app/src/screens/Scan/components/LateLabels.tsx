import type { Bundle } from "@textbook-tracker/domain";
import { type ReactElement, useEffect, useState } from "react";
import { Button, Card, Text } from "../../../components/UI";
import { strings } from "../../../constants/strings";
import { useDirectory, useFromWorkspace } from "../../../hooks/useRecords";
import { notify } from "../../../state/notices";
import type { Counter } from "../../../sync/counter";
import { explainError } from "../../../utils/explain";
import { nameOfTitle } from "../wording";

const words = strings.receiving;

/** Asks about a label that was unknown when read: its books may since have been entered by hand. */
export function LateLabels({ counter }: { counter: Counter }): ReactElement | null {
  const { titles } = useDirectory();
  const syncedAt = useFromWorkspace((workspace) => workspace.syncedAt);
  const [bundle, setBundle] = useState<Bundle>();
  const [busy, setBusy] = useState(false);

  useEffect(() => {
    if (busy) return;
    let isCurrent = true;
    counter.labelsNowKnown().then(
      ([first]) => isCurrent && setBundle(first),
      // The consignment has just closed, or the next sync asks again.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [counter, syncedAt, busy]);

  if (!bundle || busy) return null;

  const settle = (shouldCount: boolean): void => {
    setBusy(true);
    setBundle(undefined);
    void counter
      .settleLabel(bundle, shouldCount)
      .catch((error: unknown) => notify(explainError(error), "error"))
      .finally(() => setBusy(false));
  };

  return (
    <Card>
      <Text variant="cardTitle">{words.nowKnown(bundle.label)}</Text>
      <Text>{words.nowKnownHint(bundle.copies, nameOfTitle(titles, bundle.titleId))}</Text>
      <Button variant="dashed" label={words.countNow} onPress={() => settle(true)} />
      <Button variant="text" label={words.enteredAlready} onPress={() => settle(false)} />
    </Card>
  );
}
