import { AUDIT_ACTIONS, type Answer } from "@textbook-tracker/domain";
import { sql } from "drizzle-orm";
import { bigint, index, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant, randomId } from "./columns";

/** Written only by triggers, in the transaction of the change. */
export const auditEvents = pgTable(
  "audit_events",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    /** Null for the command line. */
    userId: uuid(),
    action: text({ enum: AUDIT_ACTIONS }).notNull(),
    entity: text().notNull(),
    /** Text, as a year's id is not a UUID. */
    entityId: text().notNull(),
    before: jsonb(),
    after: jsonb(),
    at: instant()
      .notNull()
      .default(sql`clock_timestamp()`),
    clientAt: instant(),
  },
  // These two serve every filter of the viewer, which reads entity by entity.
  (event) => [index().on(event.entity, event.at), index().on(event.userId, event.entity, event.at)],
);

/** Final answers, so that a replayed item gets the same one. An applied scan is its own record. */
export const pushAnswers = pgTable(
  "push_answers",
  {
    authorId: uuid().notNull(),
    itemId: uuid().notNull(),
    answer: jsonb().$type<Answer>().notNull(),
  },
  (row) => [primaryKey({ columns: [row.authorId, row.itemId] })],
);

/** One row. `origin` identifies this physical copy of the database; see current_epoch(). */
export const syncEpoch = pgTable("sync_epoch", {
  epoch: randomId().primaryKey(),
  origin: text().notNull(),
});
