import { readFile } from "node:fs/promises";
import type { Page } from "playwright-core";
import { afterAll, afterEach, beforeAll, expect, test } from "vitest";
import { signInClient } from "../server/test/support/signInFlow";
import { signIn, startApp, type App } from "./support/app";
import { openPhone, type Phone } from "./support/browser";

let app: App;
let phone: Phone;
let page: Page;

const button = (name) => page.getByRole("button", { name });
const field = (name) => page.getByRole("textbox", { name, exact: true });
const see = (text) => page.getByText(text).first().waitFor();

async function open(row) {
  await page.goto("/admin");
  await button(row).click();
}

async function pick(label, search, option) {
  await button(new RegExp(`^${label}: `)).click();
  const list = page.locator(`[aria-modal][aria-label="${label}"]`);
  if (search) await list.getByRole("searchbox").fill(search);
  await list.getByRole("radio", { name: option }).click();
  // It holds the focus until it has faded out.
  await list.waitFor({ state: "detached" });
}

async function save() {
  await button("Save").click();
  await button("Save").waitFor({ state: "detached" });
}

async function chooseFile(text) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    button(/^Choose .*file/).click(),
  ]);
  await chooser.setFiles({ name: "rows.csv", mimeType: "text/csv", buffer: Buffer.from(text) });
}

async function download(name) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(name).click()]);
  return readFile(await file.path(), "utf8");
}

beforeAll(async () => {
  app = await startApp();
  phone = await openPhone({ origin: app.url });
  page = phone.page;
  await signIn(page, app.admin);
});
afterEach(() => expect(phone.faults).toEqual([]));
afterAll(async () => {
  await phone.close();
  await app.close();
});

test("an admin adds a user, changes their role and unit, and deactivates them", async () => {
  const stored = () =>
    app.sql("select role, unit_id, active from users where auth_subject = 'new-1'");
  await open(/^Users/);
  await button("Add user").click();
  await field("Sign-in ID").fill(app.teacher.subject);
  await button("Save").click();
  await see("Fill this in.");
  await field("Name").fill("New Teacher");
  await pick("Works at", "hill", `Hill School ${app.neighbourTeacher.unit.code}`);
  await button("Save").click();
  await see("This is already in use.");
  await field("Sign-in ID").fill("new-1");
  await save();
  expect(await stored()).toEqual([
    { role: "school_staff", unit_id: app.neighbourTeacher.unit.id, active: true },
  ]);

  await button(/New Teacher/).click();
  await page.getByRole("radio", { name: "Block official" }).click();
  await pick("Works at", "", /South Depot/);
  await page.getByRole("switch", { name: "Active" }).click();
  await save();
  await see("Inactive");
  expect(await stored()).toEqual([
    { role: "block_official", unit_id: app.otherDepot.id, active: false },
  ]);
});

test("an allocation is added through pickers, and a long list is paged and searched", async () => {
  await open(/^Allocations/);
  await see("No allocations yet");
  await button("Year: 2026-27").waitFor();
  await button("Add allocation").click();
  await pick("School", "river", /River School/);
  await pick("Title", "9780306406157", /Class 1 · Maths/);
  await field("Copies").fill("1,200");
  await save();
  await see(/1,200 copies · River School/);

  await open(/^Titles/);
  await button("Show more").click();
  await button("Show more").waitFor({ state: "detached" });
  await page.getByRole("searchbox").fill("t60");
  await expect
    .poll(() => button(/^Class/).allInnerTexts())
    .toEqual([expect.stringContaining("Class 12 · Art")]);
});

test("without a connection a form keeps what was typed, and a list says why it is empty", async () => {
  await open(/^Warehouses/);
  await button("Add warehouse").click();
  await field("Code").fill("W2");
  await field("Name").fill("East Warehouse");
  await phone.context.setOffline(true);
  await button("Save").click();
  await see(/cannot be reached/);
  await button("Close").click();
  await button("Keep editing").click();
  await phone.context.setOffline(false);
  await save();
  await see("East Warehouse");

  await phone.context.setOffline(true);
  await page.getByRole("searchbox").fill("east");
  await see("No connection");
  await phone.context.setOffline(false);
  await button("Retry").click();
  await see("East Warehouse");
});

test("a file is refused by row, then checked, loaded and exported", async () => {
  const loaded = () => app.sql("select from titles where code = 'G1'");
  await open(/^Import/);
  await pick("What the file holds", "", /^Titles/);
  expect(await download("Template")).toBe(
    "\uFEFFcode,class,subject,medium,isbn,name,pages,active\r\n",
  );
  await chooseFile("code,class,subject,medium,isbn\nG1,5,गणित,Hindi,9.78817E+12");
  await see("Row 2, column isbn, “9.78817E+12”");
  await chooseFile("code,class,subject,medium,price\nG1,5,गणित,Hindi,20\nT1,1,Maths,Hindi,20");
  await see("These columns are not used: price");
  expect(await loaded()).toHaveLength(0);
  await button("Load 1 row").click();
  await see("The file is loaded.");
  expect(await loaded()).toHaveLength(1);
  expect(await download("Export")).toMatch(/^\uFEFFcode,.*\r\nG1,5,गणित,Hindi,,,,true\r\n/);
});

test("activation codes are given as a file, and one at a time", async () => {
  await open(/^Activation codes/);
  expect(await download("Make the file")).toContain(
    `${app.teacher.subject},${app.teacher.displayName},${app.teacher.unit.code},`,
  );
  await see(/The file has \d+ codes/);

  await open(/^Users/);
  await button(new RegExp(app.teacher.displayName)).click();
  await button("Give an activation code").click();
  const code = await page.getByTestId("activation-code").innerText();
  await see(/Shown only now/);
  const client = signInClient(app.url);
  const session = await client.sessionFrom(
    await client.activate(app.teacher.subject, code, "monsoon satchel 42"),
  );
  expect(session.user.id).toBe(app.teacher.id);
});
