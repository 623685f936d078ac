import { afterAll, expect, onTestFinished, test } from "vitest";
import { dispatchItem } from "../server/test/support/items";
import { signIn, startApp } from "./support/app";
import { openPhone } from "./support/browser";

const app = await startApp();
afterAll(app.close);
const [maths] = app.titles;

async function signedInPhone(account) {
  const phone = await openPhone({ origin: app.url });
  onTestFinished(phone.close);
  await signIn(phone.page, account);
  await phone.page.getByText("Last synced").waitFor();
  return phone;
}

test("Acceptance 1: Home shows a teacher only their own school's scope, and keeps it up to date", async () => {
  await app.send(app.teacher.unit, [[maths, 40]]);
  await app.send(app.neighbourTeacher.unit, [[maths, 70]]);
  await app.admin.apply(dispatchItem(app.depot, [[maths, 200]]));
  const { page, faults } = await signedInPhone(app.teacher);

  const text = () => page.locator("body").innerText();
  expect(await text()).toMatch(/River School[^]*\b1\s+consignment to receive/);
  expect(await text()).not.toMatch(/Hill School|New dispatch|Admin/);
  await app.send(app.teacher.unit, [[maths, 5]]);
  await expect.poll(text).toMatch(/\b2\s+consignments to receive/);
  expect(faults).toEqual([]);
});

test("after 13 idle hours the user is signed out, and may go on offline only until hour 72", async () => {
  const { page, context } = await signedInPhone(await app.addSchool());
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  async function reopenAfter(hours) {
    await context.clock.setSystemTime(Date.now() + hours * 3_600_000);
    await page.reload();
    await page.getByRole("button", { name: "Sign in" }).waitFor();
  }
  const continueOffline = page.getByRole("button", { name: "Continue offline" });

  await reopenAfter(13);
  await continueOffline.click();
  await page.getByText("You are offline").waitFor();

  await reopenAfter(73);
  await page.getByText("Sign in with a signal").waitFor();
  expect(await continueOffline.count()).toBe(0);
});

test("signing out ends the session on the server, and a second tab takes over from the first", async () => {
  const school = await app.addSchool();
  const { page: first, context } = await signedInPhone(school);
  const page = await context.newPage();
  await page.goto("/account");
  await first.getByText("open in another tab").waitFor();

  const sessions = async () =>
    (await app.sql(`select from sessions where user_id = '${school.id}'`)).length;
  const before = await sessions();
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("button", { name: "Sign in" }).waitFor();
  await expect.poll(sessions).toBe(before - 1);
});
