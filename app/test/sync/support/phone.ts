import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { scanEvents } from "../../../../server/src/db/schema";
import { syncApi } from "../../../src/api/sync";
import { Counter } from "../../../src/sync/counter";
import { openDevice } from "../../../src/sync/device";
import { Workspace } from "../../../src/sync/workspace";

export const HOUR_MS = 3_600_000;

/** Like the phone's, a write of several pairs keeps those that came before the one that did not fit. */
export function memoryStorage({ maxBytes = Infinity, maxValueBytes = Infinity } = {}) {
  const values = new Map<string, string>();
  const sizeOf = (key, value) => (value === undefined ? 0 : Buffer.byteLength(key + value));
  const keys = (prefix) => [...values.keys()].filter((key) => key.startsWith(prefix)).sort();
  const storage = {
    maxBytes,
    usedBytes: 0,
    get: async (key) => values.get(key) ?? null,
    keys: async (prefix) => keys(prefix),
    entries: async (prefix) => keys(prefix).map((key) => [key, values.get(key)]),
    async set(pairs) {
      for (const [key, value] of pairs) {
        const used = storage.usedBytes + sizeOf(key, value) - sizeOf(key, values.get(key));
        if (used > storage.maxBytes || sizeOf("", value) > maxValueBytes)
          throw new Error("Storage is full");
        storage.usedBytes = used;
        values.set(key, value);
      }
    },
    async remove(unwanted) {
      for (const key of unwanted) {
        storage.usedBytes -= sizeOf(key, values.get(key));
        values.delete(key);
      }
    },
  };
  return storage;
}

/** The app's own sync code, talking HTTP to the world's server, after its first sync. */
export async function openPhone(world, person, storage = memoryStorage()) {
  const phone = {
    storage,
    isOnline: true,
    now: Date.now(),
    workspace: undefined,
    /** Keeps nothing but storage, as when the app is killed. */
    async restart(signedIn = person) {
      const device = await openDevice({
        storage,
        now: () => phone.now,
        newId: randomUUID,
        isOnline: () => phone.isOnline,
      });
      const api = syncApi(signedIn.token, world.url);
      phone.workspace = await Workspace.open(device, signedIn.user, api);
    },
    sync: () => phone.workspace.sync(),
    view: (id) => phone.workspace.records.consignment(id),
    counter: (id) => new Counter(phone.workspace, id),
    async scan(id, code, times = 1) {
      const counter = phone.counter(id);
      let outcome;
      for (let read = 0; read < times; read++) outcome = await counter.read(code);
      return outcome;
    },
    /** Lines are [title, accepted, damaged]. */
    confirm: (id, lines) =>
      phone.counter(id).confirm(
        lines.map(([title, accepted, damaged = 0]) => ({
          titleId: title.id,
          accepted,
          damaged,
          remark: "Checked with the driver",
        })),
      ),
  };
  await phone.restart();
  await phone.sync();
  return phone;
}

/** A new school's phone, which has pulled a consignment of these [title, quantity] lines. */
export async function expectDelivery(world, lines, { labels = [], storage = undefined } = {}) {
  const teacher = await world.addSchool();
  await world.allocate(teacher.unit, lines);
  const id = await world.send(teacher.unit, lines, { labels });
  return { teacher, id, phone: await openPhone(world, teacher, storage) };
}

export const scansOnServer = (world, id) =>
  world.database.asOperator((tx) =>
    tx.select().from(scanEvents).where(eq(scanEvents.shipmentId, id)),
  );

export const lineOf = (consignment, title) =>
  consignment.lines.find((line) => line.titleId === title.id);
