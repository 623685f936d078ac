import {
  consignmentNumber,
  copiesToReplace,
  discrepanciesOf,
  type Bundle,
  type Consignment,
  type Dispatch,
  type Quantities,
} from "@textbook-tracker/domain";
import { strings } from "../../constants/strings";
import type { NewItem } from "../../sync/workspace";

export interface Draft {
  /** The consignment's id to be, so that one form can never dispatch twice. */
  id: string;
  toUnitId: string | null;
  vehicle: string;
  lines: Dispatch["lines"];
  manifest: Bundle[];
}

export const blankDraft = (id: string): Draft => ({
  id,
  toUnitId: null,
  vehicle: "",
  lines: [],
  manifest: [],
});

export const replacementDraft = (id: string, original: Consignment, titleIds: string[]): Draft => ({
  ...blankDraft(id),
  toUnitId: original.to.id,
  lines: discrepanciesOf(original)
    .filter(({ titleId }) => titleIds.includes(titleId))
    .map((each) => ({ titleId: each.titleId, quantity: copiesToReplace(each) })),
});

export function withLine(draft: Draft, titleId: string, quantity: number): Draft {
  const lines = draft.lines.some((line) => line.titleId === titleId)
    ? draft.lines.map((line) => (line.titleId === titleId ? { titleId, quantity } : line))
    : [...draft.lines, { titleId, quantity }];
  return { ...draft, lines };
}

export const withoutLine = (draft: Draft, titleId: string): Draft => ({
  ...draft,
  lines: draft.lines.filter((line) => line.titleId !== titleId),
  manifest: draft.manifest.filter((bundle) => bundle.titleId !== titleId),
});

const bundledCopies = ({ manifest }: Draft, titleId: string): number =>
  manifest.reduce((sum, bundle) => sum + (bundle.titleId === titleId ? bundle.copies : 0), 0);

/** Bundles fill a typed or prefilled quantity first, and raise it only once they exceed it. */
export function withBundle(draft: Draft, bundle: Bundle): Draft {
  const loaded = { ...draft, manifest: [...draft.manifest, bundle] };
  const planned = draft.lines.find((line) => line.titleId === bundle.titleId)?.quantity ?? 0;
  return withLine(loaded, bundle.titleId, Math.max(planned, bundledCopies(loaded, bundle.titleId)));
}

export const withPrefill = (draft: Draft, owed: Quantities): Draft =>
  Object.entries(owed).reduce(
    (sofar, [titleId, copies]) =>
      withLine(sofar, titleId, Math.max(copies, bundledCopies(draft, titleId))),
    draft,
  );

/** A replacement resolves each open shortfall of the original whose title it carries. */
export const resolutionsBy = ({ id, lines }: Draft, original: Consignment): NewItem[] =>
  discrepanciesOf(original)
    .filter(
      (each) =>
        !each.resolution &&
        copiesToReplace(each) > 0 &&
        lines.some((line) => line.titleId === each.titleId),
    )
    .map(({ titleId }) => ({
      kind: "resolution",
      payload: {
        shipmentId: original.id,
        revision: original.revision,
        titleId,
        kind: "replacement",
        replacementId: id,
        remark: strings.tracking.dispatch.replacementRemark(consignmentNumber(id)),
      },
    }));
