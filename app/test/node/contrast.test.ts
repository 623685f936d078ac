import { describe, expect, test } from "vitest";
import { palettes } from "../../src/constants/colors";

const tones = ["primary", "secondary", "accent", "success", "warning", "error", "muted"] as const;

const channels = (hex: string) => hex.match(/\w\w/g)!.map((pair) => parseInt(pair, 16) / 255);

function washed(ground: string, tint: string) {
  const wash = channels(tint);
  return channels(ground).map((value, index) => value + (wash[index] - value) * wash[3]);
}

// Both formulas are WCAG 2's.
function luminance(color: number[]) {
  const [red, green, blue] = color.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink: string, ground: number[]) {
  const levels = [luminance(channels(ink)) + 0.05, luminance(ground) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

test("the measure agrees with WCAG's known values", () => {
  expect(contrast("#000000", channels("#ffffff"))).toBeCloseTo(21);
  expect(contrast("#777777", channels("#ffffff"))).toBeCloseTo(4.48);
});

describe.each(Object.entries(palettes))("the %s theme", (_, palette) => {
  test.each(tones)("keeps text at 4.5:1 wherever %s is used", (tone) => {
    const { text, tint } = palette[tone];
    for (const ground of [palette.background, palette.surface]) {
      for (const ink of [text, palette.text, palette.muted.text]) {
        expect(contrast(ink, channels(ground)), `${ink} on ${ground}`).toBeGreaterThanOrEqual(4.5);
        expect(
          contrast(ink, washed(ground, tint)),
          `${ink} on tinted ${ground}`,
        ).toBeGreaterThanOrEqual(4.5);
      }
    }
    expect(contrast(palette.onSolid, channels(text))).toBeGreaterThanOrEqual(4.5);
  });
});
