import { setTimeout as sleep } from "node:timers/promises";
import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import { OperatorError } from "../failures";
import type { Driver, Listener } from "./driver";

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
const RELISTEN_AFTER_MS = 1000;

// A broken connection also fails the query that was using it, which is where it is reported.
const ignore = (): void => undefined;

async function connect(url: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  client.on("error", ignore);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Check DATABASE_URL.`,
    );
  });
  return client;
}

async function listen(
  url: string,
  channel: string,
  listener: Listener,
): Promise<() => Promise<void>> {
  let isStopped = false;
  let client: pg.Client;

  async function subscribe(): Promise<void> {
    client = await connect(url);
    client.on("notification", ({ payload }) => listener.onMessage(payload ?? ""));
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    client.once("end", () => void resubscribe());
    if (isStopped) await client.end();
  }

  async function resubscribe(): Promise<void> {
    await sleep(RELISTEN_AFTER_MS, undefined, { ref: false });
    if (!isStopped) await subscribe().then(listener.onGap, resubscribe);
  }

  await subscribe();
  return () => {
    isStopped = true;
    return client.end();
  };
}

export function openPostgres(url: string, ownerUrl: string): Driver {
  const pool = new pg.Pool({
    connectionString: url,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Compiling a plan costs far more than any of our queries saves by it.
    options: "-c role=tracker_gate -c jit=off -c timezone=UTC",
  });
  pool.on("error", ignore);
  pool.on("connect", (client) => client.on("error", ignore));

  return {
    orm: drizzle(pool, { casing: "snake_case" }),
    async asOwner(work) {
      const client = await connect(ownerUrl);
      try {
        await client.query("begin");
        const result = await work(
          async (script) => [await client.query(script)].flat().at(-1)?.rows ?? [],
        );
        await client.query("commit");
        return result;
      } finally {
        await client.end();
      }
    },
    listen: (channel, listener) => listen(url, channel, listener),
    close: () => pool.end(),
  };
}
