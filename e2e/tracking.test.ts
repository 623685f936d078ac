import { consignmentNumber } from "@textbook-tracker/domain";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { isbnScans, manualEntry, receiptItem } from "../server/test/support/items";
import { signIn, startApp, type App } from "./support/app";
import { openPhone } from "./support/browser";

const MATHS = "Class 1 · Maths · Hindi";
const PATIENCE = { timeout: 20_000 };

let app: App;
beforeAll(async () => {
  app = await startApp();
});
afterAll(() => app.close());

async function phoneOf(account) {
  const phone = await openPhone({ origin: app.url });
  onTestFinished(phone.close);
  await signIn(phone.page, account);
  return phone;
}

const button = (page, name) => page.getByRole("button", { name, exact: typeof name === "string" });
const tap = (page, name) => button(page, name).last().click();
const see = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor();
const copiesOf = (page) => page.getByLabel(`Copies: ${MATHS}`, { exact: true });
const expectStatus = (id, status) =>
  expect.poll(async () => (await app.consignment(id))?.status, PATIENCE).toBe(status);

async function pick(page, picker, option) {
  await tap(page, new RegExp(`^${picker}`));
  await page.getByRole("radio", { name: option }).click();
  // The list holds the focus until it has faded out.
  await page.locator("[aria-modal]").waitFor({ state: "detached" });
}

async function openConsignment(page, id) {
  await tap(page, /^Consignments/);
  await tap(page, new RegExp(consignmentNumber(id)));
}

async function dispatch(page) {
  await tap(page, "Dispatch");
  await see(page, "Timeline");
}

async function sentTo(account, count = 1) {
  const shipments = async () =>
    (await account.pull()).shipments.filter((each) => each.to.id === account.unit.id);
  await expect.poll(shipments, PATIENCE).toHaveLength(count);
  return shipments();
}

async function shortReceipt() {
  const teacher = await app.addSchool();
  const [title] = app.titles;
  const id = await app.send(teacher.unit, [[title, 100]]);
  await teacher.apply(
    ...isbnScans(id, title, 3),
    manualEntry(id, title, 92),
    receiptItem(id, [[title, 95]]),
  );
  return { teacher, id };
}

test("Acceptance 3: an admin's dispatch of 200 copies shows to the block official as Dispatched", async () => {
  const { page, faults } = await phoneOf(app.admin);
  await tap(page, /^New dispatch/);
  await pick(page, "Destination", "North Depot");
  await pick(page, "Add a title", MATHS);
  await tap(page, "Dispatch");
  await see(page, "Enter at least 1 copy.");
  await copiesOf(page).fill("200");
  await dispatch(page);
  const [{ id, lines }] = await sentTo(app.official);
  expect(lines).toMatchObject([{ titleId: app.titles[0].id, expected: 200 }]);

  const official = await phoneOf(app.official);
  await tap(official.page, /^Consignments/);
  const card = await button(official.page, new RegExp(consignmentNumber(id))).innerText();
  expect(card).toContain("Dispatched");
  expect(card).toContain("200 copies");
  await tap(official.page, new RegExp(consignmentNumber(id)));
  await button(official.page, "Start receiving").waitFor();
  expect([...faults, ...official.faults]).toEqual([]);
});

test("a prefilled draft outlives the screen, lists each bundle once, and is dispatched offline", async () => {
  const teacher = await app.addSchool("Bridge School");
  await app.allocate(teacher.unit, [[app.titles[0], 260]]);
  const [{ label }] = await app.addBundles(app.titles[0], 50);
  const { page, context, faults } = await phoneOf(app.official);
  await tap(page, /^New dispatch/);
  await pick(page, "Destination", "Bridge School");
  await tap(page, "Prefill from allocation");
  await page.getByText("You can still dispatch.").waitFor();
  await tap(page, "Scan bundle labels");
  // The labels download in the background, so the first tries may not know this one.
  await expect
    .poll(async () => {
      await page.getByLabel("Type a code").fill(label);
      await tap(page, "Add");
      return page.getByText("Already scanned").count();
    }, PATIENCE)
    .toBe(1);
  await tap(page, "Back");
  await tap(page, /^New dispatch/);
  expect(await copiesOf(page).inputValue()).toBe("260");

  await context.setOffline(true);
  await dispatch(page);
  await see(page, "Not sent yet");
  await context.setOffline(false);
  expect(await sentTo(teacher)).toMatchObject([{ bundleCount: 1, lines: [{ expected: 260 }] }]);
  expect(faults).toEqual([]);
});

test("a consignment that is picked up can no longer be cancelled", async () => {
  const id = await app.send(app.teacher.unit, [[app.titles[0], 10]]);
  const { page } = await phoneOf(app.official);
  await openConsignment(page, id);
  await tap(page, "Mark picked up");
  await button(page.getByRole("dialog"), "Mark picked up").click();
  await expectStatus(id, "in_transit");
  expect(await button(page, "Cancel consignment").count()).toBe(0);
});

test("a cancellation made offline is only a request until the server has it", async () => {
  const id = await app.send(app.teacher.unit, [[app.titles[0], 10]]);
  const { page, context } = await phoneOf(app.official);
  await openConsignment(page, id);
  await context.setOffline(true);
  await tap(page, "Cancel consignment");
  await button(page.getByRole("dialog"), "Cancel consignment").click();
  await see(page, "Cancel requested");
  await context.setOffline(false);
  await see(page, "Cancelled");
  await expectStatus(id, "cancelled");
});

test("an admin finds a school's consignment and reopens it, but only with a connection", async () => {
  const { id } = await shortReceipt();
  const { page, context } = await phoneOf(app.admin);
  await tap(page, /^Consignments/);
  await tap(page, "Whole state");
  await page
    .getByLabel("Search by number or place", { exact: true })
    .last()
    .fill(consignmentNumber(id));
  await tap(page, new RegExp(consignmentNumber(id)));
  await tap(page, "Reopen");
  await page.getByLabel("Remark").fill("One more box was found");
  await context.setOffline(true);
  await page.waitForFunction("!navigator.onLine");
  await tap(page, "Reopen");
  await see(page, "Connect to the internet to reopen a consignment.");
  await context.setOffline(false);
  await page.waitForFunction("navigator.onLine");
  await tap(page, "Reopen");
  await expectStatus(id, "in_transit");
  await page.getByText("One more box was found").last().waitFor();
  await see(page, "Earlier receipt, no longer counted");
});

test("a shortage is written off with a remark", async () => {
  const { id } = await shortReceipt();
  const { page } = await phoneOf(app.official);
  await openConsignment(page, id);
  await see(page, "5 short");
  await tap(page, /^Write off/);
  await page.getByLabel("Remark").fill("Lost on the road");
  await tap(page, "Write off");
  await see(page, "Written off");
  await page.getByText("Lost on the road").last().scrollIntoViewIfNeeded();
  await expect
    .poll(async () => (await app.consignment(id)).resolutions, PATIENCE)
    .toMatchObject([{ kind: "written_off", remark: "Lost on the road" }]);
});

test("a replacement is prefilled with the shortage and resolves it", async () => {
  const { id, teacher } = await shortReceipt();
  const { page } = await phoneOf(app.official);
  await openConsignment(page, id);
  await tap(page, /^Send a replacement/);
  await dispatch(page);
  const replacement = (await sentTo(teacher, 2)).find((each) => each.replacesId === id);
  expect(replacement.lines).toMatchObject([{ expected: 5 }]);
  await expect
    .poll(async () => (await app.consignment(id)).resolutions, PATIENCE)
    .toMatchObject([{ kind: "replacement", replacementId: replacement.id }]);
});
