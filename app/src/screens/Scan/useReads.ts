import { countOf } from "@textbook-tracker/domain";
import { useState } from "react";
import { strings } from "../../constants/strings";
import { playFeedback, type FeedbackKind } from "../../scanner";
import { notify } from "../../state/notices";
import type { Counter, ReadOutcome } from "../../sync/counter";
import { explainError } from "../../utils/explain";

type SavedRead = Extract<ReadOutcome, { eventId: string }>;
export type LastRead = (SavedRead & { isUndone?: boolean }) | { kind: "failed"; message: string };

/** An ISBN that is on several lines. */
export interface SharedIsbn {
  isbn: string;
  titleIds: string[];
}

interface Reads {
  last: LastRead | null;
  /** Reads that wait for the user to say which title they are. */
  unanswered: SharedIsbn[];
  choices: (SharedIsbn & { titleId: string })[];
  read: (code: string, inViewWith?: string[]) => void;
  undo: () => void;
  choose: (shared: SharedIsbn, titleId: string) => void;
  dropUnanswered: () => void;
}

function feedbackFor({ kind, line }: SavedRead): FeedbackKind {
  if (kind !== "ok" || !line || countOf(line) > line.expected) return "flagged";
  return countOf(line) === line.expected ? "complete" : "counted";
}

/** Feedback follows the save, so a beep always means that the read is safe. */
export function useReads(counter: Counter, onSaved: () => void): Reads {
  const [last, setLast] = useState<LastRead | null>(null);
  const [unanswered, setUnanswered] = useState<SharedIsbn[]>([]);
  const [choices, setChoices] = useState<Reads["choices"]>([]);

  function fail(message: string): void {
    playFeedback("flagged");
    setLast({ kind: "failed", message });
  }

  function show(outcome: ReadOutcome): void {
    if (outcome.kind === "same_book") return;
    if (outcome.kind === "choose_title") {
      playFeedback("flagged");
      setUnanswered((earlier) => [...earlier, outcome]);
      return;
    }
    playFeedback(feedbackFor(outcome));
    setLast(outcome);
    onSaved();
  }

  function read(code: string, inViewWith?: string[]): void {
    counter.read(code, inViewWith).then(show, (error: unknown) => {
      fail(explainError(error));
      // The next read replaces the card, and this must not go unseen.
      notify(explainError(error), "error");
    });
  }

  function undo(): void {
    if (!last || last.kind === "failed") return;
    counter.undo(last.eventId).then(
      () => setLast((now) => (now === last ? { ...last, isUndone: true } : now)),
      (error: unknown) => notify(explainError(error), "error"),
    );
  }

  function choose({ isbn, titleIds }: SharedIsbn, titleId: string): void {
    counter.chooseTitle(isbn, titleId);
    setChoices((all) => [...all.filter((each) => each.isbn !== isbn), { isbn, titleIds, titleId }]);
    setUnanswered((all) => all.filter((each) => each.isbn !== isbn));
    for (const each of unanswered) if (each.isbn === isbn) read(isbn);
  }

  function dropUnanswered(): void {
    setUnanswered([]);
    fail(strings.receiving.noTitleChosen);
  }

  return { last, unanswered, choices, read, undo, choose, dropUnanswered };
}
