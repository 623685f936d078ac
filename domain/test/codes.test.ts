import { randomBytes } from "node:crypto";
import { expect, test } from "vitest";
import { classifyCode, consignmentNumber, makeLabel, scanSchema } from "../src";

test.each([
  ["9780306406157", "isbn", "9780306406157"],
  ["0-306-40615-2", "isbn", "9780306406157"],
  [" 978 0 306 40615 7\r\n", "isbn", "9780306406157"],
  ["978–0–306–40615–7", "isbn", "9780306406157"],
  ["080442957x", "isbn", "9780804429573"],
  ["9780306406158", "bundle", "9780306406158"],
  ["0306406153", "bundle", "0306406153"],
  ["036000291452", "bundle", "036000291452"],
  ["abcd-efgh-2345", "bundle", "ABCDEFGH2345"],
])("%j is read as %s %s", (raw, codeType, code) => {
  expect(classifyCode(raw)).toEqual({ codeType, code });
});

test("whatever a camera reads can be stored as an unknown code", () => {
  const id = crypto.randomUUID();
  for (const raw of ["a\0b\x1d", "x".repeat(63) + "😀", "y".repeat(5000)]) {
    const scan = { shipmentId: id, revision: 1, titleId: null, qty: 0, result: "unknown" };
    expect(scanSchema.safeParse({ ...scan, ...classifyCode(raw) }).error).toBeUndefined();
  }
});

test("made labels have 12 unambiguous characters and never look like a number", () => {
  const labels = Array.from({ length: 5000 }, () => makeLabel(randomBytes));
  expect(new Set(labels).size).toBe(5000);
  expect(labels.filter((label) => !/^[2-9A-HJKMNP-Z]{12}$/.test(label))).toEqual([]);

  const draws = [
    new Uint8Array(24),
    Uint8Array.of(0, 12, ...new Uint8Array(22)),
    new Uint8Array(24).fill(8),
  ];
  expect(makeLabel(() => draws.shift())).toBe("AAAAAAAAAAAA");
});

test("a consignment's number derives from its id", () => {
  expect(consignmentNumber("00000000-0000-4000-8000-000000000020")).toBe("3322-2222");
});
