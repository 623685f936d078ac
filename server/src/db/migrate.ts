import { readMigrationFiles } from "drizzle-orm/migrator";
import { OperatorError } from "../failures";
import { MIGRATIONS_FOLDER } from "../paths";
import type { Driver } from "./driver";

/** Unlike Drizzle's own runner, this is safe when several servers start at once, and refuses newer data. */
export function migrate(driver: Driver): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_FOLDER });
  return driver.asOwner(async (run) => {
    const { length: applied } = await run(`
      select pg_advisory_xact_lock(hashtext('migrations'), 0);
      create table if not exists schema_migrations (position int primary key, applied_at timestamptz not null default now());
      select from schema_migrations`);
    if (applied > migrations.length) {
      throw new OperatorError(
        "This database was last used by a newer release. Upgrade textbook-tracker to open it.",
      );
    }
    for (const [position, migration] of migrations.entries()) {
      if (position < applied) continue;
      await run(`${migration.sql.join("\n")};\ninsert into schema_migrations values (${position})`);
    }
    await run("select current_epoch()");
  });
}
