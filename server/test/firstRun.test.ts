import { execFile, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { newDatabaseLocation } from "./support/database";
import { dispatchItem, isbnScans, receiptItem } from "./support/items";
import { SAMPLE_FILES } from "./support/sampleFiles";
import { signInClient } from "./support/signInFlow";

test("docs/admin.md leads from an empty database to a first receipt", async () => {
  const folder = mkdtempSync(join(tmpdir(), "first-run-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const { url = "" } = (await newDatabaseLocation()) as { url?: string };
  const command = (args) => [
    "--import",
    "tsx",
    "server/src/cli/main.ts",
    ...args,
    ...(url ? [] : ["--data", join(folder, "data")]),
  ];
  const options = { env: { ...process.env, DATABASE_URL: url } };
  const run = async (...args) =>
    (await promisify(execFile)(process.execPath, command(args), options)).stdout;

  const added = await run(
    "admin",
    "add",
    "--subject",
    "admin",
    "--name",
    "State Admin",
    "--unit",
    "WH1",
  );
  const years = join(folder, "years.csv");
  writeFileSync(years, SAMPLE_FILES.years.replace("true", "maybe"));
  await expect(run("import", "years", years)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining("Row 3, column is_current, “maybe”: Enter yes or no."),
  });
  writeFileSync(years, SAMPLE_FILES.years);
  expect(await run("import", "years", years)).toContain("2 added");
  expect(await run("export", "years")).toContain("2026-27,2026-04-01,2027-03-31,true");

  const server = spawn(process.execPath, command(["serve", "--port", "0"]), options);
  const exited = once(server, "exit");
  onTestFinished(async () => void (server.kill(), await exited));
  let printed = "";
  server.stdout.on("data", (text) => (printed += text));
  const address = () => /Listening on (\S+)\n/.exec(printed)?.[1];
  await expect.poll(address, { timeout: 60_000 }).toBeDefined();
  const origin = address();

  async function activate(subject, code) {
    const client = signInClient(origin);
    const { token, user } = await client.sessionFrom(
      await client.activate(subject, code, "monsoon satchel 42"),
    );
    async function call(path, body?) {
      const headers = { authorization: `Bearer ${token}`, "content-type": "application/json" };
      const response = await fetch(origin + path, {
        headers,
        ...(body && { method: "POST", body }),
      });
      expect(response.status).toBe(200);
      return JSON.parse((await response.text()).trim().split("\n").at(-1));
    }
    async function apply(...items) {
      const { results } = await call(
        "/sync/push",
        JSON.stringify({ deviceId: randomUUID(), items }),
      );
      expect(results).toEqual(items.map(() => ({ status: "applied" })));
      return items[0].id;
    }
    return { unit: user.unit, call, apply };
  }

  const admin = await activate("admin", /Activation code: (\S+)/.exec(added)[1]);
  for (const kind of ["blocks", "schools", "titles", "allocations", "users"])
    expect(
      await admin.call(`/api/admin/imports/${kind}?fileName=rows.csv`, SAMPLE_FILES[kind]),
    ).toMatchObject({ outcome: { status: "loaded" } });
  const { codes } = await admin.call("/api/admin/activation-codes", "{}");
  const codeOf = (user) => codes.find(({ subject }) => subject === user).code;
  const official = await activate("north", codeOf("north"));
  const teacher = await activate("river", codeOf("river"));

  const [{ id, values }] = (await admin.call("/api/admin/records/titles?search=T1")).records;
  const title = { id, isbn: values.isbn };
  const lines = [[title, 12]];
  await official.apply(receiptItem(await admin.apply(dispatchItem(official.unit, lines)), lines));
  const consignment = await official.apply(dispatchItem(teacher.unit, lines));
  await teacher.apply(...isbnScans(consignment, title, 12), receiptItem(consignment, lines));
  expect(await admin.call("/api/dashboard?year=2026-27")).toMatchObject({
    totals: { allocated: 1240, received: 12 },
  });
});
