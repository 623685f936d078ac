import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const COMMAND = [
  "--import",
  "tsx",
  fileURLToPath(new URL("../../src/cli/main.ts", import.meta.url)),
];

/** Only the given settings, so that a developer's own DATABASE_URL is never touched. */
const environmentWith = (settings) => ({ PATH: process.env.PATH, ...settings });

/** Runs `textbook-tracker ARGS` to its end. */
export const runCommand = (args: string[], settings = {}) =>
  new Promise<{ status: unknown; stdout: string; stderr: string }>((resolve) =>
    execFile(
      process.execPath,
      [...COMMAND, ...args],
      { env: environmentWith(settings) },
      (error, stdout, stderr) => resolve({ status: error ? error.code : 0, stdout, stderr }),
    ),
  );

/** Starts `textbook-tracker serve` on a free port, in a process of its own. */
export async function startServe(args: string[] = [], settings = {}) {
  const child = spawn(process.execPath, [...COMMAND, "serve", "--port", "0", ...args], {
    env: environmentWith(settings),
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exited = once(child, "exit");
  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/^Listening on (\S+)/)?.[1];
    if (!url) continue;
    child.stdout.resume();
    return {
      url,
      async stop() {
        child.kill();
        await exited;
      },
    };
  }
  throw new Error("The service ended before it was listening.");
}

export const printedCode = (stdout: string) => stdout.match(/Activation code: (\S+)/)?.[1];
