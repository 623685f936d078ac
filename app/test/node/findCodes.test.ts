import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { beforeAll, expect, it } from "vitest";
import { prepareZXingModule } from "zxing-wasm/reader";
import { drawCode } from "../../../e2e/support/cameraVideo";
import { BOOK_FORMATS } from "../../src/scanner/feed";
import { findCodes } from "../../src/scanner/findCodes";

const ISBN = "9780306406157";
const LABEL = "036000291452";
const [width, height] = [640, 360];

beforeAll(() => {
  const wasm = createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm");
  prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasm) } });
});

/** Codes one above the other before a sunlit wall, each on paper of the given brightness. */
async function scene(...books) {
  const pixels = new Uint8ClampedArray(width * height).fill(255);
  for (const [row, [code, paper]] of books.entries()) {
    const printed = await drawCode(code);
    for (let y = 0; y < printed.height; y++) {
      for (let x = -45; x < printed.width + 45; x++) {
        const inked = x >= 0 && x < printed.width && printed.data[4 * (y * printed.width + x) + 3];
        pixels[(30 + row * 170 + y) * width + 200 + x] = inked ? 10 : paper;
      }
    }
  }
  return { width, height, pixels };
}

it.each([
  ["an ISBN", ISBN, [ISBN]],
  ["an ISBN with a price beside it", { format: "ean13", text: `${ISBN} 52995` }, [ISBN]],
  ["an EAN-13 that starts with zero", `0${LABEL}`, [`0${LABEL}`]],
  ["a label that looks like a UPC-A", LABEL, [LABEL]],
  ["a label with letters", "ABCD2345EFGH", ["ABCD2345EFGH"]],
  ["a QR code, which was not asked for", { format: "qr", text: ISBN }, []],
])("gives the printed code or nothing for %s", async (_, code, expected) => {
  expect(await findCodes(await scene([code, 255]), BOOK_FORMATS)).toEqual(expected);
});

it("reads a book in the shade with sunlight behind it", async () => {
  expect(await findCodes(await scene([ISBN, 70]), BOOK_FORMATS)).toEqual([ISBN]);
});

it("does not lose that book when a sunlit label comes into view", async () => {
  const both = await scene([ISBN, 70], [LABEL, 255]);
  expect(await findCodes(both, BOOK_FORMATS, [ISBN])).toEqual([LABEL, ISBN]);
});
