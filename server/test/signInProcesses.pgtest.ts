import { expect, onTestFinished, test } from "vitest";
import { printedCode, runCommand, startServe } from "./support/command";
import { newDatabaseLocation } from "./support/database";
import { signInClient, statusOfToken } from "./support/signInFlow";

test("two server processes take the steps of one sign-in in turn", async () => {
  const { url } = (await newDatabaseLocation()) as { url: string };
  const settings = { DATABASE_URL: url, PUBLIC_URL: "https://textbooks.invalid" };
  const { stdout } = await runCommand(
    ["admin", "add", "--subject", "chief", "--name", "State Admin", "--unit", "WH1"],
    settings,
  );
  const services = await Promise.all([startServe([], settings), startServe([], settings)]);
  for (const service of services) onTestFinished(service.stop);

  let turn = 0;
  const client = signInClient(settings.PUBLIC_URL, (address) =>
    address.replace(settings.PUBLIC_URL, services[turn++ % 2].url),
  );
  const answer = await client.activate("chief", printedCode(stdout), "a long password");
  const { token } = await client.sessionFrom(answer);
  expect((await client.redeem(answer.tokenRequest)).status).toBe(400);
  for (const service of services) expect(await statusOfToken(service.url, token)).toBe(200);
});
