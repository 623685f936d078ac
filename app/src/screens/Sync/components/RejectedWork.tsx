import { currentReceipt, type ReceiptLine } from "@textbook-tracker/domain";
import type { ReactElement } from "react";
import { Banner, Button } from "../../../components/UI";
import { strings } from "../../../constants/strings";
import { useConsignment, useWorkspace } from "../../../hooks/useRecords";
import { notify } from "../../../state/notices";
import type { Rejection } from "../../../sync/outboxFormat";
import { explainError } from "../../../utils/explain";
import { WorkCard } from "./WorkCard";

const words = strings.sync;
const acceptedIn = (lines: ReceiptLine[]): number =>
  lines.reduce((sum, line) => sum + line.accepted, 0);

export function RejectedWork({
  subject,
  rejections,
}: {
  subject: string;
  rejections: Rejection[];
}): ReactElement {
  const workspace = useWorkspace();
  const consignment = useConsignment(subject);
  const items = rejections.map(({ item }) => item);
  const stepKinds = items.map((item) => item.kind).filter((kind) => kind !== "scan");
  const ours = items.findLast((item) => item.kind === "receipt");
  const theirs = consignment && currentReceipt(consignment);

  function dismiss(): void {
    workspace.dismiss(rejections).catch((error: unknown) => notify(explainError(error), "error"));
  }

  return (
    <WorkCard subject={subject} scanCount={items.length - stepKinds.length} stepKinds={stepKinds}>
      {[...new Set(rejections.map(({ refusal }) => refusal.message))].map((message) => (
        <Banner key={message} tone="error" message={message} />
      ))}
      {ours && theirs && (
        <Banner
          tone="warning"
          icon="git-compare-outline"
          title={words.yours(acceptedIn(ours.payload.lines))}
          message={words.theirs(acceptedIn(theirs.lines))}
        />
      )}
      <Button variant="dashed" label={words.dismiss} onPress={dismiss} />
    </WorkCard>
  );
}
