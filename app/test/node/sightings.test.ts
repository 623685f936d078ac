import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PHONE_RULES, Sightings, WEB_RULES } from "../../src/scanner/sightings";

const ISBN = "9780306406157";
const OTHER_ISBN = "9780131103627";
const LABEL = "036000291452";

function watch(rules) {
  const sightings = new Sightings(rules);
  const events = [];
  const clears = [];
  let now = 0;
  sightings.listen({
    onShown: (code, inViewWith) => events.push([code, ...inViewWith]),
    onClearChange: (isClear) => clears.push(isClear),
  });
  const frame = (codes, afterMs = 50) => sightings.examine(codes, (now += afterMs));
  function show(codes, ms) {
    for (let passed = 0; passed < ms; passed += 50) frame(codes);
  }
  return { sightings, events, clears, frame, show };
}

describe.each([
  ["the web", WEB_RULES],
  ["a phone", PHONE_RULES],
])("on %s", (_, rules) => {
  it("counts a book held for 3 s once, and is clear only when it has left", () => {
    const { events, clears, show } = watch(rules);
    show([ISBN], 3000);
    show([], rules.absenceMs - 50);
    expect(clears).toEqual([false]);
    show([], 50);
    expect(clears).toEqual([false, true]);
    expect(events).toEqual([[ISBN]]);
  });

  it("counts every book, at any pace that leaves the view empty between them", () => {
    const book = fc.tuple(fc.integer({ min: 100, max: 5000 }), fc.nat(2000));
    fc.assert(
      fc.property(fc.array(book, { maxLength: 40 }), (books) => {
        const { events, show } = watch(rules);
        for (const [shownMs, extraMs] of books) {
          show([ISBN], shownMs);
          show([], rules.absenceMs + extraMs);
        }
        expect(events).toHaveLength(books.length);
      }),
    );
  });

  it("never counts twice over stalls of any length, with two missed frames beside each", () => {
    const delay = fc.nat(60_000);
    const stretch = fc.tuple(fc.array(delay, { maxLength: 2 }), delay);
    fc.assert(
      fc.property(fc.array(stretch), (stretches) => {
        const { events, frame, show } = watch(rules);
        show([ISBN], 100);
        for (const [misses, hit] of stretches) {
          for (const miss of misses) frame([], miss);
          frame([ISBN], hit);
          frame([ISBN]);
        }
        expect(events).toEqual([[ISBN]]);
      }),
    );
  });

  it("waits longer for a code that has already dropped out, but not without end", () => {
    const { events, show } = watch(rules);
    for (const gapMs of [rules.absenceMs - 50, rules.absenceMs + 100, rules.absenceMs * 2]) {
      show([ISBN], 200);
      show([], gapMs);
    }
    expect(events).toHaveLength(1);
    show([ISBN], 200);
    expect(events).toHaveLength(2);
  });

  it("ignores a misread in one frame, even one that comes again much later", () => {
    const { events, clears, frame, show } = watch(rules);
    frame([OTHER_ISBN, OTHER_ISBN]);
    expect(clears).toEqual([]);
    show([ISBN], 3000);
    frame([OTHER_ISBN]);
    expect(events).toEqual([[ISBN]]);
  });

  it("does not pair a label with a book that has left", () => {
    const { events, show } = watch(rules);
    show([ISBN], 200);
    show([], rules.absenceMs);
    show([LABEL], 200);
    expect(events).toEqual([[ISBN], [LABEL]]);
  });

  it("neither reports nor pairs what came into view during a pause", () => {
    const { sightings, events, show } = watch(rules);
    sightings.setPaused(true);
    show([ISBN], 200);
    sightings.setPaused(false);
    show([ISBN, LABEL], 2000);
    expect(events).toEqual([[LABEL]]);
  });

  it("does not take a restarted camera's first dark frames for the book leaving", () => {
    const { sightings, events, show } = watch(rules);
    show([ISBN], 200);
    sightings.cameraRestarted();
    show([], 1000);
    show([ISBN], 200);
    expect(events).toEqual([[ISBN]]);
  });
});

describe("two codes in view", () => {
  it("reports a label before the ISBN that appears with it", () => {
    const { events, show } = watch(WEB_RULES);
    show([ISBN, LABEL], 2000);
    expect(events).toEqual([[LABEL], [ISBN, LABEL]]);
  });

  it("names an ISBN that was decoded before its label", () => {
    const { events, show } = watch(WEB_RULES);
    show([ISBN], 2000);
    show([ISBN, LABEL], 200);
    expect(events).toEqual([[ISBN], [LABEL, ISBN]]);
  });

  it("counts books that pass a label which stays in view, on the web", () => {
    const { events, show } = watch(WEB_RULES);
    for (const codes of [[LABEL], [LABEL, ISBN], [LABEL], [LABEL, ISBN]]) show(codes, 400);
    expect(events).toEqual([[LABEL], [ISBN, LABEL], [ISBN, LABEL]]);
  });

  it("counts each once on a phone, however long the reader dwells on the other", () => {
    const { events, show } = watch(PHONE_RULES);
    for (const code of [ISBN, OTHER_ISBN, ISBN, OTHER_ISBN]) show([code], 5000);
    expect(events).toEqual([[ISBN], [OTHER_ISBN, ISBN]]);
  });

  it("does not pair a label with a book last seen long ago, on a phone", () => {
    const { events, show } = watch(PHONE_RULES);
    for (const code of [ISBN, OTHER_ISBN, LABEL]) show([code], 5000);
    expect(events.at(-1)).toEqual([LABEL, OTHER_ISBN]);
  });
});
