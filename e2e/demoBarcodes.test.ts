import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { expect, it, onTestFinished } from "vitest";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";
import { scratchFolder, startCommand } from "../server/test/support/process";
import { openPhone } from "./support/browser";

const decode = async (png) =>
  (await readBarcodes(png, { formats: ["EAN13", "Code128"] })).map(({ text }) => text);

it("shows the demo's barcodes one at a time on a screen, and all of them on paper", async () => {
  const wasm = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
  prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });
  const origin = await startCommand(["demo", "--port", "0", "--data", scratchFolder()]).address();
  const { page, faults, close } = await openPhone({ origin, colorScheme: "dark" });
  onTestFinished(close);
  await page.goto("/demo/barcodes");

  const newcomers = await page.locator("section:first-of-type code, #flagged code").all();
  expect(newcomers).toHaveLength(9);
  for (const code of newcomers) {
    await code.evaluate((element) => element.scrollIntoView({ block: "center" }));
    expect(await decode(await page.screenshot())).toEqual([await code.innerText()]);
  }

  const input = await page.pdf({ preferCSSPageSize: true });
  const poppler = (program, ...args) => execFileSync(program, args, { input, maxBuffer: 1 << 26 });
  const pages = Number(
    poppler("pdfinfo", "-")
      .toString()
      .match(/Pages: +(\d+)/)[1],
  );
  const printed = [];
  for (let number = 1; number <= pages; number++) {
    const png = poppler(
      "pdftoppm",
      "-png",
      "-gray",
      "-r",
      "200",
      "-f",
      `${number}`,
      "-singlefile",
      "-",
    );
    printed.push(...(await decode(png)));
  }
  expect(printed.sort()).toEqual((await page.locator("code").allInnerTexts()).sort());
  expect(faults).toEqual([]);
});
