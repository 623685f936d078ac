import { countOf, MAX_LINE_COPIES, type ConsignmentLine } from "@textbook-tracker/domain";
import { type ReactElement, useState } from "react";
import { Sheet } from "../../../components/Modals";
import { NumberField } from "../../../components/UI";
import { strings } from "../../../constants/strings";
import type { Counter } from "../../../sync/counter";
import { explainError } from "../../../utils/explain";

const words = strings.receiving;

interface Props {
  name: string;
  line: ConsignmentLine;
  counter: Counter;
  onClose: () => void;
}

/** For typing a whole stack's count, and marking damage. */
export function CountSheet({ name, line, counter, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState<{ count?: number; damaged?: number }>({});
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const { count = countOf(line), damaged = line.markedDamaged } = typed;

  async function save(): Promise<void> {
    setBusy(true);
    try {
      // An untouched figure is left alone: another phone may be adding to it.
      if (typed.count !== undefined) await counter.setCount(line.titleId, count);
      await counter.markDamaged(line.titleId, damaged - line.markedDamaged);
      onClose();
    } catch (failure) {
      setError(explainError(failure));
      setBusy(false);
    }
  }

  return (
    <Sheet
      visible
      title={name}
      onClose={onClose}
      error={error}
      dirty={count !== countOf(line) || damaged !== line.markedDamaged}
      action={{
        label: strings.common.save,
        busy,
        disabled: count > MAX_LINE_COPIES || damaged > count,
        onPress: () => void save(),
      }}
    >
      <NumberField
        label={words.count}
        hint={words.acceptedHint}
        value={count}
        max={MAX_LINE_COPIES}
        onChange={(value) => setTyped({ ...typed, count: value })}
      />
      <NumberField
        label={words.damaged}
        value={damaged}
        max={count}
        onChange={(value) => setTyped({ ...typed, damaged: value })}
      />
    </Sheet>
  );
}
