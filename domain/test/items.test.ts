import { expect, test } from "vitest";
import { HeldItems } from "../src";

const dispatch = (id, rest = {}) => ({ id, kind: "dispatch", payload: { labels: [], ...rest } });
const scan = (shipmentId) => ({ id: "scan", kind: "scan", payload: { shipmentId, code: "" } });
const labels = { id: "batch", kind: "labels", payload: { labels: ["L"] } };

test.each([dispatch("a"), dispatch("a", { replacesId: "b" }), scan("a"), labels])(
  "a stuck $kind stays held, so one sync never sends it twice",
  (item) => {
    const held = new HeldItems();
    held.hold(item, "stuck");
    expect(held.check(item)).toBe("stuck");
  },
);

test("stuck labels hold back their dispatch and its scans, and nothing else", () => {
  const held = new HeldItems();
  held.hold(labels, "stuck");
  const items = [dispatch("a", { labels: ["L"] }), dispatch("b"), scan("a"), scan("b")];
  expect(items.map((item) => held.check(item))).toEqual(["stuck", undefined, "stuck", undefined]);
});
