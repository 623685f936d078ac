import CRC32 from "crc-32";
import { strToU8, zlibSync } from "fflate";
import { correction, generate, mode } from "lean-qr";
import { base64 } from "rfc4648";

const QUIET_MODULES = 4;
/** The PNG row filter under which a row of zeros repeats the row above. */
const FILTER_UP = 2;
const PNG_SIGNATURE = [0x89, ...strToU8("PNG\r\n\x1a\n")];

const uint32 = (value: number): number[] => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255);

function pngChunk(type: string, data: ArrayLike<number>): number[] {
  const body = Array.from(strToU8(type)).concat(Array.from(data));
  return uint32(data.length).concat(body, uint32(CRC32.buf(body)));
}

/**
 * A note's code as a square PNG data URI, for `<Image>` or `<img>`. It is black on white and
 * includes its quiet zone, so it also scans from a dark screen. The default size stays sharp when a
 * phone smooths it; a document of a thousand codes is quicker with the small one.
 */
export function noteCodeImage(code: string, pixelsPerModule: 2 | 8 = 8): string {
  // The text is compressed, hence already noise: trying all eight masks would only cost time.
  const qr = generate(mode.alphaNumeric(code), { minCorrectionLevel: correction.M, mask: 2 });
  const side = (qr.size + 2 * QUIET_MODULES) * pixelsPerModule;
  const rowBytes = 1 + Math.ceil(side / 8);
  const modulesPerByte = 8 / pixelsPerModule;
  const white = (1 << pixelsPerModule) - 1;
  const rows = new Uint8Array(side * rowBytes);
  for (let row = 0; row < side; row++) {
    if (row % pixelsPerModule) {
      rows[row * rowBytes] = FILTER_UP;
      continue;
    }
    const y = row / pixelsPerModule - QUIET_MODULES;
    for (let column = 1, x = -QUIET_MODULES; column < rowBytes; column++) {
      let byte = 0;
      for (let i = 0; i < modulesPerByte; i++, x++)
        byte = (byte << pixelsPerModule) | (qr.get(x, y) ? 0 : white);
      rows[row * rowBytes + column] = byte;
    }
  }
  const png = PNG_SIGNATURE.concat(
    pngChunk("IHDR", [...uint32(side), ...uint32(side), 1, 0, 0, 0, 0]),
    pngChunk("IDAT", zlibSync(rows, { level: 1 })),
    pngChunk("IEND", []),
  );
  return `data:image/png;base64,${base64.stringify(png)}`;
}
