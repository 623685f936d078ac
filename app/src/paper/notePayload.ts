// Format 1 of what a delivery note's codes carry. Printed paper outlives a release, so a change
// here is a new format, and this one must stay readable.
import {
  dispatchSchema,
  instantSchema,
  LABEL_LENGTH,
  MAX_BUNDLE_COPIES,
  UNIT_KINDS,
  type DeliveryNote,
} from "@textbook-tracker/domain";
import { deflateSync, inflateSync, strFromU8, strToU8 } from "fflate";
import { base16, base32 } from "rfc4648";
import { z } from "zod";

/** Many times what a real note needs. It keeps a forged code from inflating to megabytes. */
const MAX_FACTS_BYTES = 128 * 1024;

const unitSchema = z.tuple([z.enum(UNIT_KINDS), z.string(), z.string()]);

/** Everything but ids and labels, in columns, since like values side by side deflate best. */
const factsSchema = z.tuple([
  z.tuple([z.string(), instantSchema, z.string().nullable(), unitSchema, unitSchema]),
  z.tuple([
    z.array(z.string().nullable()),
    z.array(z.int()),
    z.array(z.string()),
    z.array(z.string()),
    z.array(z.string().nullable()),
    z.array(z.int()),
  ]),
  // Null when the manifest is left out.
  z.tuple([z.array(z.int()), z.array(z.int().min(1).max(MAX_BUNDLE_COPIES))]).nullable(),
]);

export interface CarriedNote {
  note: DeliveryNote;
  /** The note has bundles, but too many for its codes. `note.manifest` is then empty. */
  isManifestLeftOut: boolean;
}

const toBase32 = (bytes: Uint8Array): string => base32.stringify(bytes, { pad: false });
const fromBase32 = (text: string): Uint8Array => base32.parse(text, { loose: true });

/**
 * Three runs of capitals and digits joined by full stops: the deflated facts, the ids, the labels.
 * Ids and labels are random, so deflating them would only make them longer. Null if too large.
 */
export function packNote({ note, isManifestLeftOut }: CarriedNote): string | null {
  const { from, to, lines, manifest } = note;
  const titles = lines.map((line) => line.title);
  // A loaded bundle's title may be on no line. Such ids follow those of the lines.
  const titleIds = [
    ...new Set([...titles.map((title) => title.id), ...manifest.map((bundle) => bundle.titleId)]),
  ];
  const positions = manifest.map((bundle) => titleIds.indexOf(bundle.titleId));
  const facts: z.infer<typeof factsSchema> = [
    [
      note.yearId,
      note.dispatchedAt,
      note.vehicle,
      [from.kind, from.code, from.name],
      [to.kind, to.code, to.name],
    ],
    [
      titles.map((title) => title.isbn),
      titles.map((title) => title.class),
      titles.map((title) => title.subject),
      titles.map((title) => title.medium),
      titles.map((title) => title.name),
      lines.map((line) => line.expected),
    ],
    isManifestLeftOut
      ? null
      : [
          // Bundles are loaded title by title, so the steps between them are mostly 0 or 1.
          positions.map((position, i) => position - (positions[i - 1] ?? 0)),
          manifest.map((bundle) => bundle.copies),
        ],
  ];
  const factBytes = strToU8(JSON.stringify(facts));
  if (factBytes.length > MAX_FACTS_BYTES) return null;
  const ids = [note.shipmentId, from.id, to.id, ...titleIds].join("").replace(/-/g, "");
  return [
    toBase32(deflateSync(factBytes, { level: 9 })),
    toBase32(base16.parse(ids)),
    manifest.map((bundle) => bundle.label).join(""),
  ].join(".");
}

function at<Value>(column: readonly Value[], index: number): Value {
  const value = column[index];
  if (value === undefined) throw new RangeError("A column of the note is too short.");
  return value;
}

function cut(text: string, length: number): string[] {
  if (text.length % length) throw new RangeError("A run of the note is cut short.");
  return Array.from({ length: text.length / length }, (_, i) =>
    text.slice(i * length, (i + 1) * length),
  );
}

/** Throws unless the text is a whole note that a dispatch could have produced. */
export function unpackNote(payload: string): CarriedNote {
  const runs = payload.split(".");
  const factBytes = inflateSync(fromBase32(at(runs, 0)), { out: new Uint8Array(MAX_FACTS_BYTES) });
  const [heading, lineColumns, bundleColumns] = factsSchema.parse(JSON.parse(strFromU8(factBytes)));
  const [yearId, dispatchedAt, vehicle, from, to] = heading;
  const [isbns, classes, subjects, mediums, names, expectedCopies] = lineColumns;
  const [titleSteps, bundleCopies] = bundleColumns ?? [[], []];
  const ids = cut(base16.stringify(fromBase32(at(runs, 1))).toLowerCase(), 32).map((hex) =>
    hex.replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-"),
  );
  const titleIds = ids.slice(3);
  const labels = cut(at(runs, 2), LABEL_LENGTH);

  let position = 0;
  const note: DeliveryNote = {
    shipmentId: at(ids, 0),
    yearId,
    dispatchedAt,
    vehicle,
    from: { id: at(ids, 1), kind: from[0], code: from[1], name: from[2] },
    to: { id: at(ids, 2), kind: to[0], code: to[1], name: to[2] },
    lines: expectedCopies.map((expected, i) => ({
      title: {
        id: at(titleIds, i),
        isbn: at(isbns, i),
        class: at(classes, i),
        subject: at(subjects, i),
        medium: at(mediums, i),
        name: at(names, i),
      },
      expected,
    })),
    manifest: labels.map((label, i) => {
      position += at(titleSteps, i);
      return { label, titleId: at(titleIds, position), copies: at(bundleCopies, i) };
    }),
  };
  dispatchSchema.parse({
    yearId,
    toUnitId: note.to.id,
    vehicle: vehicle ?? undefined,
    lines: note.lines.map(({ title, expected }) => ({ titleId: title.id, quantity: expected })),
    labels,
  });
  return { note, isManifestLeftOut: bundleColumns === null };
}
