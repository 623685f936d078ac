import { lt, sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { Database } from "../db/database";
import { activationCodes, sessions, signInGuesses, signInSteps } from "../db/schema";
import { loggable } from "../http/problems";
import { expiredBefore } from "./sessions";

const SWEEP_EVERY_MS = 10 * 60_000;

/** Only frees space: whatever reads these tables checks the time itself. */
export async function sweepExpired(database: Database): Promise<void> {
  // A transaction each, so that a sweep never holds one table's rows while waiting for another's.
  for (const table of [activationCodes, signInGuesses, signInSteps])
    await database.asSignIn((tx) => tx.delete(table).where(lt(table.expiresAt, sql`now()`)));
  await database.asSignIn((tx) =>
    tx.delete(sessions).where(lt(sessions.lastUsedAt, expiredBefore)),
  );
}

export function keepSweeping(server: FastifyInstance, database: Database): void {
  let sweeping = Promise.resolve();
  const timer = setInterval(() => {
    sweeping = sweepExpired(database).catch((error: unknown) =>
      server.log.error({ failure: loggable(error) }, "clearing expired sign-ins failed"),
    );
  }, SWEEP_EVERY_MS).unref();
  server.addHook("onClose", async () => {
    clearInterval(timer);
    await sweeping;
  });
}
