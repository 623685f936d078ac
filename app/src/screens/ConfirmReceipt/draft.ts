import {
  countOf,
  MAX_LINE_COPIES,
  mismatchOf,
  receiptLineErrors,
  type ConsignmentLine,
  type MismatchReason,
  type ReceiptLine,
  type ReceiptLineErrors,
} from "@textbook-tracker/domain";
import { strings } from "../../constants/strings";

/** A typed figure, and the tally that it overruled. Counting on makes it lapse. */
interface Override {
  value: number;
  insteadOf: number;
}

export interface LineDraft {
  accepted?: Override;
  damaged?: Override;
  reason?: MismatchReason;
  remark?: string;
}

/** By title id. */
export type ReceiptDraft = Record<string, LineDraft>;

const figureOf = (tallied: number, override?: Override): number =>
  override?.insteadOf === tallied ? override.value : tallied;

export function decide(line: ConsignmentLine, draft: LineDraft = {}): ReceiptLine {
  const accepted = figureOf(countOf(line), draft.accepted);
  const outcome = { accepted, damaged: figureOf(Math.max(0, line.markedDamaged), draft.damaged) };
  return {
    titleId: line.titleId,
    counted: Math.max(countOf(line), accepted),
    ...outcome,
    ...(mismatchOf(line.expected, outcome) && { reason: draft.reason, remark: draft.remark }),
  };
}

export function errorsOf(line: ConsignmentLine, draft?: LineDraft): ReceiptLineErrors {
  const decision = decide(line, draft);
  const errors = receiptLineErrors(line.expected, decision);
  const most = Math.max(MAX_LINE_COPIES, countOf(line));
  if (decision.accepted > most) errors.accepted = strings.common.outOfRange(0, most);
  return errors;
}

/** A reason starts the remark, but never replaces the user's own words. */
export function withReason(reason: MismatchReason, { remark = "" }: LineDraft = {}): LineDraft {
  const { remarkStarts } = strings.receiving;
  const isOwn = !Object.values<string>(remarkStarts).includes(remark.trim());
  return { reason, remark: isOwn ? remark : remarkStarts[reason] };
}
