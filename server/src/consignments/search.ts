import {
  CONSIGNMENT_SERIALS,
  CONSIGNMENTS_PER_PAGE,
  normalizeCode,
  serialOfNumber,
  summarize,
  type ConsignmentPage,
  type ConsignmentQuery,
  type User,
} from "@textbook-tracker/domain";
import { and, sql, type SQL } from "drizzle-orm";
import { queryRows, type Transaction } from "../db/database";
import { loadConsignments } from "./load";

/** `hasOpenDiscrepancy`, for rows that are too many to load. */
const isOpenDiscrepancy = sql`s.status = 'received_discrepancy' and exists (
  select from shipment_lines l
  where l.shipment_id = s.id and (l.accepted_qty <> l.expected_qty or l.damaged_qty > 0) and not exists (
    select from resolutions r where (r.shipment_id, r.revision, r.title_id) = (s.id, s.revision, l.title_id)))`;

/** A sender is outside the scope of everyone but an admin, so it is read through one of its shipments. */
const sendersBeyondScope = sql`
  union all select sender.id, sender.name, sender.code
  from (select distinct on (from_unit_id) id from shipments) sent, shipment_parties(sent.id) parties,
    json_to_record(parties.sender) as sender (id uuid, name text, code text)`;

// strpos, as no character is special to it.
function matches(search: string, { role }: User): SQL {
  const holds = (column: SQL): SQL => sql`strpos(lower(${column}), lower(${search})) > 0`;
  const unitIds = sql`(select id from (
      select id, name, code from units ${role === "state_admin" ? sql`` : sendersBeyondScope}
    ) unit where ${holds(sql`name`)} or ${holds(sql`code`)})`;
  const ways = [sql`s.to_unit_id in ${unitIds}`, sql`s.from_unit_id in ${unitIds}`];

  const compact = normalizeCode(search);
  if (compact) ways.push(sql`strpos(upper(translate(s.vehicle, ' -', '')), ${compact}) > 0`);
  const serial = serialOfNumber(compact);
  if (serial !== null) {
    ways.push(
      sql`('x' || right(s.id::text, 12))::bit(48)::bigint % ${CONSIGNMENT_SERIALS}::bigint = ${serial}::bigint`,
    );
  }
  return sql`(${sql.join(ways, sql` or `)})`;
}

export async function searchConsignments(
  tx: Transaction,
  user: User,
  { year, status, openDiscrepancy, search, after }: ConsignmentQuery,
): Promise<ConsignmentPage> {
  const isWanted = and(
    year ? sql`s.year_id = ${year}` : undefined,
    status ? sql`s.status = ${status}` : undefined,
    openDiscrepancy ? isOpenDiscrepancy : undefined,
    search ? matches(search, user) : undefined,
    after
      ? sql`(s.dispatched_at, s.id) < ((select dispatched_at from shipments where id = ${after}), ${after}::uuid)`
      : undefined,
  );
  const found = await queryRows<{ id: string }>(
    tx,
    sql`select id from shipments s where ${isWanted ?? sql`true`}
      order by dispatched_at desc, id desc limit ${CONSIGNMENTS_PER_PAGE + 1}`,
  );
  const ids = found.slice(0, CONSIGNMENTS_PER_PAGE).map(({ id }) => id);
  return {
    consignments: (await loadConsignments(tx, ids)).map(summarize),
    next: found.length > ids.length ? (ids.at(-1) ?? null) : null,
  };
}
