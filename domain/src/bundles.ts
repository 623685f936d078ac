import type { Bundle } from "./model";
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
