import { setImmediate as letOthersRun } from "node:timers/promises";
import type { RecordKind } from "@textbook-tracker/domain";
import { sql } from "drizzle-orm";
import { queryRows, sqlStateOf, type Transaction } from "../db/database";
import type { Plan } from "./compare";
import { LoadRefused } from "./faults";
import { eachColumn, keysMatch, RECORD_TABLES, tableOfKind, type MappedColumn } from "./tables";

const ROWS_PER_STATEMENT = 5000;
/** Raised by break_rule() in the database. */
const RULE_BROKEN = "TT001";

async function writePlan(
  tx: Transaction,
  kind: RecordKind,
  columns: readonly MappedColumn[],
  { added, changed }: Plan,
  onSaved: (rows: number) => void,
): Promise<void> {
  const { unitKind } = RECORD_TABLES[kind];
  const names = eachColumn(columns, ({ column }) => column);
  const changes = eachColumn(
    columns.filter(({ isKey }) => !isKey),
    ({ column }) => `${column} = given.${column}`,
  );
  // Changes to the directory lock shipments and then blocks. Only a single statement keeps to that order, as receipts do.
  const changesPerStatement =
    kind === "allocations" || kind === "bundles" ? ROWS_PER_STATEMENT : changed;

  await tx.execute(sql`create index on planned (position)`);
  await tx.execute(sql`analyze planned`);
  for (let done = 0; done < added + changed;) {
    const isNew = done < added;
    const last = isNew
      ? Math.min(added, done + ROWS_PER_STATEMENT)
      : Math.min(added + changed, done + changesPerStatement);
    const inSlice = sql`position > ${done} and position <= ${last}`;
    await tx.execute(
      isNew
        ? sql`insert into ${tableOfKind(kind)} (${names} ${unitKind && sql`, kind`})
            select ${names} ${unitKind && sql`, ${unitKind}::unit_kind`} from planned where ${inSlice}`
        : sql`update ${tableOfKind(kind)} stored set ${changes} from planned given where ${inSlice} and ${keysMatch(kind)}`,
    );
    onSaved((done = last));
    await letOthersRun();
  }
  await tx.execute(sql`set constraints all immediate`);
}

/** Writes the table `planned`. A rule of the database that it breaks is blamed on the row that broke it. */
export async function savePlan(
  ...[tx, kind, columns, ...rest]: Parameters<typeof writePlan>
): Promise<void> {
  try {
    await tx.transaction((attempt) => writePlan(attempt, kind, columns, ...rest));
  } catch (error) {
    if (sqlStateOf(error) !== RULE_BROKEN) throw error;
    const { message, column, detail } = (
      error as { cause: { message: string; column: string; detail: string } }
    ).cause;
    const [blamed] = await queryRows<{ row: number }>(
      tx,
      sql`select row_number as "row" from staged where ${eachColumn(columns.slice(0, 1), (key) => key.column)} = ${detail}`,
    );
    throw new LoadRefused([{ row: blamed?.row, column, message }]);
  }
}
