import { packBundles, type Bundle } from "@textbook-tracker/domain";
import { sql } from "drizzle-orm";
import { bundleColumns } from "../../consignments/bundles";
import { arrayOf, queryOne, queryRows } from "../../db/database";
import { NOTHING, resumePoint, type Feed } from "./feed";

const BUNDLES_PER_PAGE = 10_000;

/** A fresh copy comes in label order, so each page extends the phone's sorted chunks instead of rewriting them. */
export const bundleFeed: Feed = async ({ tx, since, isFresh, comingYears }, after) => {
  const inYears = sql`year_id = any (${arrayOf("text", comingYears)})`;
  const [afterLabel = "", afterStamp] = after.split(":");
  const rows = await queryRows<Bundle & { stamp?: string }>(
    tx,
    isFresh
      ? sql`select ${bundleColumns} from bundles where ${inYears} and label_code > ${afterLabel}
          order by label_code limit ${BUNDLES_PER_PAGE}`
      : sql`select ${bundleColumns}, tx::text as stamp from bundles
          where ${inYears} and (tx, label_code) > (${afterStamp ? sql`${afterStamp}::xid8` : since}, ${afterLabel})
          order by tx, label_code limit ${BUNDLES_PER_PAGE}`,
  );
  if (rows.length === 0) return NOTHING;
  const total =
    isFresh && !after
      ? await queryOne<{ bundleTotal: number }>(
          tx,
          sql`select count(*)::int as "bundleTotal" from bundles where ${inYears}`,
        )
      : {};
  return {
    content: { bundles: packBundles(rows), ...total },
    resumeAfter: resumePoint(
      rows,
      BUNDLES_PER_PAGE,
      ({ label, stamp }) => `${label}:${stamp ?? ""}`,
    ),
  };
};
