import { execFile } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { afterAll, beforeAll, expect, test } from "vitest";

const app = fileURLToPath(new URL("../..", import.meta.url));
const modules = join(app, "../node_modules");
const project = mkdtempSync(join(tmpdir(), "textbook-prebuild-"));
const read = (path: string) => readFileSync(join(project, path), "utf8");
const manifest = () => read("android/app/src/main/AndroidManifest.xml");

function declared(tags: string) {
  return [...manifest().matchAll(new RegExp(`<(?:${tags}) [^>]*>`, "g"))].map(([tag]) => ({
    name: tag.match(/android:name="[^"]*?(\w+)"/)![1],
    removed: tag.includes('tools:node="remove"'),
  }));
}
const names = (tags: string, removed: boolean) =>
  declared(tags)
    .filter((entry) => entry.removed === removed)
    .map((entry) => entry.name)
    .sort();

beforeAll(async () => {
  for (const entry of ["app.config.ts", "package.json", "assets", "plugins"]) {
    cpSync(join(app, entry), join(project, entry), { recursive: true });
  }
  symlinkSync(modules, join(project, "node_modules"), "junction");
  await promisify(execFile)(
    process.execPath,
    [
      join(modules, "expo/bin/cli"),
      "prebuild",
      "--no-install",
      "--template",
      join(modules, "expo/template.tgz"),
    ],
    { cwd: project, env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
});

afterAll(() => rmSync(project, { recursive: true, force: true }));

test("Android asks only for what scanning and syncing need", () => {
  expect(names("uses-permission", false)).toEqual([
    "CAMERA",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "VIBRATE",
  ]);
  // Libraries add these when the manifests are merged, unless they are marked for removal.
  expect(names("uses-permission", true)).toEqual(
    expect.arrayContaining(["READ_EXTERNAL_STORAGE", "RECORD_AUDIO", "WRITE_EXTERNAL_STORAGE"]),
  );
});

test("Android drops the components that send the scanner's usage metrics", () => {
  expect(names("service|receiver", true)).toEqual([
    "AlarmManagerSchedulerBroadcastReceiver",
    "JobInfoSchedulerService",
    "TransportBackendDiscovery",
  ]);
});

test("Android has room for the catalogue and keeps it out of cloud backups", () => {
  expect(read("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
  expect(manifest()).toContain('android:allowBackup="false"');
});

test("iOS asks only for the camera, and runs nothing in the background", () => {
  const info = read("ios/TextbookTracker/Info.plist");
  expect(info.match(/\w+UsageDescription/g)).toEqual(["NSCameraUsageDescription"]);
  expect(info).not.toContain("UIBackgroundModes");
});
