import type { Bundle } from "./model";
import type { Dispatch } from "./items";
import { invalid, type Refusal } from "./refusals";
import type { PackedBundles } from "./wire";

export function packBundles(bundles: readonly Bundle[]): PackedBundles {
  const indexByTitle = new Map<string, number>();
  const rows = bundles.map(({ label, titleId, copies }): PackedBundles["rows"][number] => {
    const index = indexByTitle.get(titleId) ?? indexByTitle.size;
    indexByTitle.set(titleId, index);
    return [label, index, copies];
  });
  return { titleIds: [...indexByTitle.keys()], rows };
}

export function unpackBundles({ titleIds, rows }: PackedBundles): Bundle[] {
  return rows.map(([label, index, copies]) => {
    const titleId = titleIds[index];
    if (titleId === undefined) throw new RangeError(`Bundle ${label} names no title.`);
    return { label, titleId, copies };
  });
}

/** A line may hold loose copies beside its bundles, but never fewer copies than they do. */
export function refuseManifest(
  lines: Dispatch["lines"],
  manifest: readonly Bundle[],
): Refusal | null {
  const room = new Map(lines.map((line) => [line.titleId, line.quantity]));
  for (const { label, titleId, copies } of manifest) {
    const left = (room.get(titleId) ?? 0) - copies;
    if (left < 0)
      return invalid(
        `Bundle ${label} holds more copies than its title's line. Raise the quantity, or remove the line and scan its bundles again.`,
      );
    room.set(titleId, left);
  }
  return null;
}
