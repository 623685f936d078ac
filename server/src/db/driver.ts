import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

export type Queryable = PgDatabase<PgQueryResultHKT>;

/** Runs several statements, and returns the rows of the last. */
export type RunScript = (script: string) => Promise<Record<string, unknown>[]>;

export interface Listener {
  onMessage: (payload: string) => void;
  /** The connection was lost and is back; messages in between were missed. */
  onGap: () => void;
}

/** What differs between PostgreSQL and the embedded database. */
export interface Driver {
  /** Holds no rights until a transaction takes a role. */
  orm: Queryable;
  /** One transaction with the owner's rights, for migrations and backups. */
  asOwner<Result>(work: (run: RunScript) => Promise<Result>): Promise<Result>;
  /** Called once the roles exist. */
  start?(): Promise<void>;
  listen(channel: string, listener: Listener): Promise<() => Promise<void>>;
  close(): Promise<void>;
}
