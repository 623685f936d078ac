import { readBarcodes } from "zxing-wasm/reader";
import type { CodeFormat } from "./feed";
import { evenOutLighting, type GreyPicture } from "./lighting";

const ZXING_FORMATS = { ean13: "EAN13", code128: "Code128", qr: "QRCode" } as const;

async function read(picture: GreyPicture, formats: readonly CodeFormat[]): Promise<string[]> {
  const { width, height, pixels } = picture;
  const rgba = new Uint32Array(pixels.length);
  for (let i = 0; i < pixels.length; i++) rgba[i] = (pixels[i] ?? 0) * 0x01010101;
  const data = new Uint8ClampedArray(rgba.buffer);
  const results = await readBarcodes(
    { width, height, data, colorSpace: "srgb" },
    {
      formats: formats.map((format) => ZXING_FORMATS[format]),
      // The price printed beside an ISBN is no part of it.
      eanAddOnSymbol: "Ignore",
      textMode: "Plain",
      tryInvert: false,
    },
  );
  return results.map(({ text }) => text).filter(Boolean);
}

/** The codes in a picture. It looks again in even light before it finds none, or loses one. */
export async function findCodes(
  picture: GreyPicture,
  formats: readonly CodeFormat[],
  foundBefore: readonly string[] = [],
): Promise<string[]> {
  const codes = await read(picture, formats);
  if (codes.length > 0 && foundBefore.every((code) => codes.includes(code))) return codes;
  return [...new Set([...codes, ...(await read(evenOutLighting(picture), formats))])];
}
