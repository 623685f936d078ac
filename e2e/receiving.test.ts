import { randomBytes } from "node:crypto";
import { makeLabel } from "@textbook-tracker/domain";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { item } from "../server/test/support/items";
import { signIn, startApp, type App } from "./support/app";
import { openPhone } from "./support/browser";

let app: App;
beforeAll(async () => {
  app = await startApp();
});
afterAll(() => app.close());

/** A new school's teacher, on a screen of a consignment of one title. */
async function receive(copies, screen, phoneOptions = {}, labels: string[] = []) {
  const teacher = await app.addSchool();
  const id = await app.send(teacher.unit, [[app.titles[0], copies]], { labels });
  const phone = await openPhone({ origin: app.url, ...phoneOptions });
  onTestFinished(phone.close);
  const { page } = phone;
  await signIn(page, teacher);
  await page.goto(`/consignments/${id}/${screen}`);
  const field = page.getByRole("textbox", { name: "Type a code" });
  return {
    ...phone,
    id,
    field,
    sees: (text) => page.getByText(text, { exact: true }).first().waitFor(),
    press: (name) => page.getByRole("button", { name, exact: true }).click(),
    async enter(code) {
      await field.fill(code);
      await field.press("Enter");
    },
    expectOnServer: (line) =>
      expect
        .poll(async () => (await app.consignment(id)).lines[0], { timeout: 30_000 })
        .toMatchObject(line),
  };
}

test("Acceptance 4, C3: a keyboard-style scanner types an ISBN 40 times, for 40/40", async () => {
  const { page, field, sees, expectOnServer, faults } = await receive(40, "count");
  await sees("0/40");
  for (let read = 0; read < 40; read++) {
    await page.keyboard.type(`${app.titles[0].isbn}\r\n`);
    await page.waitForTimeout(50);
  }
  await sees("40/40");
  expect(await field.inputValue()).toBe("");
  expect(await field.evaluate((input) => input.matches(":focus"))).toBe(true);
  await expectOnServer({ scanned: 40, byHand: 0 });
  expect(faults).toEqual([]);
});

test("Acceptance 5: a bundle label counts once, and again only after Undo", async () => {
  const [{ label }] = await app.addBundles(app.titles[0], 50);
  const { enter, sees, press, expectOnServer } = await receive(100, "count", {}, [label]);
  await enter(label);
  await sees("50/100");
  await press("Undo");
  await sees("0/100");
  await enter(label);
  await enter(label);
  await sees("Already scanned");
  await sees("50/100");
  await expectOnServer({ scanned: 50 });
});

test("Acceptance 6, Acceptance 11: with the camera denied, typed codes count or are flagged", async () => {
  const { page, enter, sees, press, expectOnServer } = await receive(40, "count", {
    camera: "denied",
    colorScheme: "dark",
  });
  await sees("Camera access is off");
  await enter(app.titles[0].isbn);
  await enter("9780306406158");
  await sees("Unknown code");
  await enter(app.titles[1].isbn);
  await sees("Not in this consignment");
  await sees("1/40");

  await press("Count or damage: Class 1 · Maths · Hindi");
  await page.getByRole("textbox", { name: "Counted" }).fill("42");
  await press("Increase Damaged");
  await press("Save");
  await sees("2 more than sent");
  await expectOnServer({ scanned: 1, byHand: 41, markedDamaged: 1 });
});

test("a short receipt needs a remark, survives a reload, and waits on the phone for a signal", async () => {
  const { page, context, id, sees, press, faults } = await receive(100, "confirm");
  const accepted = page.getByRole("textbox", { name: "Accepted" });
  await accepted.fill("95");
  await sees("95 copies more than you counted will be recorded as entered by hand.");
  await press("Submit receipt");
  await sees("Write at least 10 characters about what happened.");
  await page.reload();
  expect(await accepted.inputValue()).toBe("95");

  await context.setOffline(true);
  await page.getByRole("radio", { name: "Short" }).click();
  await press("Submit receipt");
  await sees("Saved on this phone");
  await context.setOffline(false);
  await sees("The server has this receipt.");
  expect(await app.consignment(id)).toMatchObject({
    status: "received_discrepancy",
    receipts: [{ lines: [{ accepted: 95, reason: "short" }] }],
  });

  await page.goto(`/consignments/${id}/count`);
  await sees("This consignment has already been received.");
  expect(faults).toEqual([]);
});

test("a label that was unknown counts only when the teacher says so", async () => {
  const { page, enter, sees, press, expectOnServer } = await receive(100, "count");
  const label = makeLabel(randomBytes);
  await enter(label);
  await sees("Unknown code");
  await app.addBundles(app.titles[0], 50, [label]);
  await page.reload();
  await sees(`The label ${label} is now known`);
  await sees("0/100");
  await press("Count it now");
  await sees("50/100");
  await expectOnServer({ scanned: 50 });
  await press("Done");
  await page.getByRole("button", { name: "Confirm receipt" }).waitFor();
});

test("the summary shows that a receipt made offline met a cancelled consignment", async () => {
  const { page, context, id, sees, press } = await receive(10, "confirm");
  await page.getByRole("textbox", { name: "Accepted" }).fill("10");
  await context.setOffline(true);
  await press("Submit receipt");
  await sees("Saved on this phone");
  await app.official.apply(item("cancel", { shipmentId: id }));
  await context.setOffline(false);
  await sees("Your receipt was not applied");
});
