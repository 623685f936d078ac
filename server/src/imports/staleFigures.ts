import { setImmediate as letOthersRun } from "node:timers/promises";
import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { queryOne, type Database } from "../db/database";
import { loggable } from "../http/problems";

const LOOK_EVERY_MS = 30_000;

/** Brings imported allocations into the figures, a block to a transaction, so that no receipt waits long. */
export async function restateStaleFigures(
  database: Database,
  onBlock?: (done: number, total: number) => void,
): Promise<void> {
  for (let done = 1, left = 1; left > 0; done++) {
    ({ left } = await database.asOperator((tx) =>
      queryOne<{ left: number }>(tx, sql`select restate_stale_figures() as "left"`),
    ));
    onBlock?.(done, done + left);
    await letOthersRun();
  }
}

/** Finishes the figures of an import whose process was stopped just after it committed. */
export function keepFiguresFresh(server: FastifyInstance, database: Database): void {
  let timer: NodeJS.Timeout | undefined;
  let running = Promise.resolve();
  const look = (): Promise<void> =>
    (running = restateStaleFigures(database).catch((error: unknown) =>
      server.log.error({ failure: loggable(error) }, "figures could not be restated"),
    ));
  server.addHook("onReady", async () => {
    void look();
    timer = setInterval(() => void running.then(look), LOOK_EVERY_MS).unref();
  });
  server.addHook("onClose", async () => {
    clearInterval(timer);
    await running;
  });
}
