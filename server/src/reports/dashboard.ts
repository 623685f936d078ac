import {
  LOWEST_UNITS,
  pendingCopies,
  percentReceived,
  type Dashboard,
  type Progress,
  type UnitRef,
  type User,
} from "@textbook-tracker/domain";
import { sql, type SQL } from "drizzle-orm";
import { queryOne, type Transaction } from "../db/database";
import { figuresBy, inScope, MEASURES, summedMeasures, totalOf, type Measures } from "./rollUps";

const withProgress = <Row extends Measures>(row: Row): Row & Progress => ({
  ...row,
  pending: pendingCopies(row),
  percent: percentReceived(row),
});

/** The units one level below the user's, with the smallest share of their allocation in hand. */
function lowestUnits(user: User, year: string): SQL {
  if (user.role === "school_staff") return sql`'[]'::json`;
  const unitFigures =
    user.role === "state_admin"
      ? sql`select block_id as id, ${summedMeasures} from block_title_figures where ${inScope({ year })} group by block_id`
      : sql`select school_id as id, ${sql.raw(MEASURES.join())} from school_figures where ${inScope({ year })}`;
  return sql`(
    select coalesce(json_agg(lowest), '[]') from (
      select figures.*, json_build_object('id', id, 'kind', kind, 'name', name, 'code', code) as unit
      from (${unitFigures}) figures join units using (id)
      where allocated > 0
      order by (received - damaged)::float8 / allocated, owed desc, name, code
      limit ${LOWEST_UNITS}
    ) lowest)`;
}

/** One statement, so that a receipt arriving meanwhile is in every part or in none. */
export async function loadDashboard(tx: Transaction, user: User, year: string): Promise<Dashboard> {
  const { byClass, lowest } = await queryOne<{
    byClass: (Measures & { class: number })[];
    lowest: (Measures & { unit: UnitRef })[];
  }>(
    tx,
    sql`select ${figuresBy("class", user, { year })} as "byClass", ${lowestUnits(user, year)} as lowest`,
  );
  return {
    totals: withProgress(totalOf(byClass)),
    byClass: byClass.map(withProgress),
    lowest: lowest.map(withProgress),
  };
}
