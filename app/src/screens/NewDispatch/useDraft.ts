import { useEffect, useRef, useState } from "react";
import { strings } from "../../constants/strings";
import { useWorkspace } from "../../hooks/useRecords";
import { clearDraft, readDraft, writeDraft } from "../../kv/drafts";
import type { Replacement } from "../../navigation/routes";
import { notify } from "../../state/notices";
import { blankDraft, replacementDraft, type Draft } from "./draft";

export type EditDraft = (change: (draft: Draft) => Draft) => void;

interface KeptDraft {
  /** Null until storage has been read. */
  draft: Draft | null;
  edit: EditDraft;
  forget: () => void;
}

/** The dispatch form, written to the phone with every change. */
export function useDraft(replaces: Replacement | undefined): KeptDraft {
  const { user, records, device } = useWorkspace();
  const form = replaces
    ? ["dispatch", replaces.shipmentId, ...replaces.titleIds].join("/")
    : "dispatch";
  const [draft, setDraft] = useState<Draft | null>(null);
  // Two labels can be read between renders, and the second must see the first.
  const latest = useRef(draft);

  useEffect(() => {
    void readDraft<Draft>(user.id, form)
      .catch(() => null)
      .then((kept) => {
        const original = replaces && records.consignment(replaces.shipmentId);
        const id = device.newId();
        const fresh = original ? replacementDraft(id, original, replaces.titleIds) : blankDraft(id);
        latest.current = kept && !records.consignment(kept.id) ? kept : fresh;
        setDraft(latest.current);
      });
  }, [user.id, form, replaces, records, device]);

  return {
    draft,
    edit(change) {
      if (!latest.current) return;
      latest.current = change(latest.current);
      setDraft(latest.current);
      writeDraft(user.id, form, latest.current).catch(() =>
        notify(strings.tracking.dispatch.draftNotKept, "error"),
      );
    },
    // A draft left behind is harmless: one whose id has been dispatched is never restored.
    forget: () => void clearDraft(user.id, form).catch(console.error),
  };
}
