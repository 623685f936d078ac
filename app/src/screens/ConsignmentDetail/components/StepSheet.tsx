import {
  refuseAction,
  refuseResolution,
  remarkSchema,
  type Consignment,
  type ResolutionKind,
} from "@textbook-tracker/domain";
import { useState, type ReactElement } from "react";
import { ConfirmSheet, Sheet } from "../../../components/Modals";
import { Text, TextField } from "../../../components/UI";
import { strings } from "../../../constants/strings";
import { useWorkspace } from "../../../hooks/useRecords";
import { useTitleName } from "../../../hooks/useTitleName";
import { useSync } from "../../../state/sync";
import type { NewItem } from "../../../sync/workspace";
import { explainError } from "../../../utils/explain";

const words = strings.tracking.detail;

export type Step =
  | { action: "pickup" | "cancel" | "reopen" }
  | { action: "resolve"; titleId: string; kind: ResolutionKind };

interface Props {
  consignment: Consignment;
  step: Step;
  onClose: () => void;
}

function itemOf(step: Step, shipmentId: string, revision: number, remark: string): NewItem {
  if (step.action === "resolve") {
    const { titleId, kind } = step;
    return { kind: "resolution", payload: { shipmentId, revision, titleId, kind, remark } };
  }
  if (step.action === "reopen")
    return { kind: "reopen", payload: { shipmentId, revision, remark } };
  return { kind: step.action, payload: { shipmentId } };
}

/** Asks before a step, with a remark where one is needed, and saves it. */
export function StepSheet({ consignment, step, onClose }: Props): ReactElement {
  const workspace = useWorkspace();
  const nameOf = useTitleName();
  const isOnline = useSync((state) => state.isOnline);
  const [seenRevision] = useState(consignment.revision);
  const [remark, setRemark] = useState("");
  const [remarkError, setRemarkError] = useState<string>();
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  function save(): void {
    const refusal =
      refuseAction(step.action, workspace.user, consignment, seenRevision) ??
      (step.action === "resolve" ? refuseResolution(consignment, step) : null);
    if (refusal) return setError(refusal.message);
    if (step.action === "reopen" && !isOnline) return setError(words.reopenOffline);
    setBusy(true);
    workspace
      .save([itemOf(step, consignment.id, seenRevision, remark)])
      .then(onClose, (failure: unknown) => {
        setError(explainError(failure));
        setBusy(false);
      });
  }

  function saveWithRemark(): void {
    const problem = remarkSchema.safeParse(remark).error?.issues[0]?.message;
    setRemarkError(problem);
    if (!problem) save();
  }

  if (step.action === "pickup" || step.action === "cancel") {
    const asking =
      step.action === "cancel"
        ? ({ message: words.cancelMessage, cancelLabel: words.keep, tone: "error" } as const)
        : { message: words.pickupMessage };
    return (
      <ConfirmSheet
        visible
        {...asking}
        title={`${words[step.action]}?`}
        confirmLabel={words[step.action]}
        busy={busy}
        error={error}
        onConfirm={save}
        onCancel={onClose}
      />
    );
  }

  const label = step.action === "resolve" ? words.resolve[step.kind] : words.reopen;
  return (
    <Sheet
      visible
      title={label}
      dirty={remark !== ""}
      error={error}
      action={{ label, busy, onPress: saveWithRemark }}
      onClose={onClose}
    >
      <Text>{step.action === "resolve" ? nameOf(step.titleId) : words.reopenMessage}</Text>
      <TextField
        multiline
        label={words.remark}
        value={remark}
        error={remarkError}
        onChangeText={setRemark}
      />
    </Sheet>
  );
}
