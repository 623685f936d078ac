/** The web build's barcode decoder. It runs in a worker, so that it never holds up the screen. */
import { prepareZXingModule, readBarcodes, type ReaderOptions } from "zxing-wasm/reader";
import type { CodeFormat } from "./feed";

export type DecoderRequest = { formats: readonly CodeFormat[] } & (
  { frames: ReadableStream<VideoFrame> } | { picture: ImageBitmap; at: number }
);

export type DecoderAnswer =
  { kind: "ready" } | { kind: "failed" } | { kind: "frame"; codes: string[]; at: number };

const ZXING_FORMATS = { ean13: "EAN13", code128: "Code128", qr: "QRCode" } as const;

const READER_OPTIONS: ReaderOptions = {
  // The price printed beside an ISBN is no part of it.
  eanAddOnSymbol: "Ignore",
  textMode: "Plain",
  tryInvert: false,
};

const answer = (message: DecoderAnswer): void => postMessage(message);
const canvas = new OffscreenCanvas(1, 1);
const context = canvas.getContext("2d", { willReadFrequently: true });

async function decode(
  picture: VideoFrame | ImageBitmap,
  at: number,
  formats: readonly CodeFormat[],
): Promise<void> {
  if (!context) throw new Error("This browser cannot draw in a worker");
  const [width, height] =
    "displayWidth" in picture
      ? [picture.displayWidth, picture.displayHeight]
      : [picture.width, picture.height];
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  context.drawImage(picture, 0, 0);
  picture.close();
  const results = await readBarcodes(context.getImageData(0, 0, width, height), {
    ...READER_OPTIONS,
    formats: formats.map((format) => ZXING_FORMATS[format]),
  });
  answer({ kind: "frame", codes: results.map(({ text }) => text).filter(Boolean), at });
}

async function serve(request: DecoderRequest): Promise<void> {
  if ("picture" in request) return decode(request.picture, request.at, request.formats);
  const frames = request.frames.getReader();
  for (let next = await frames.read(); !next.done; next = await frames.read()) {
    await decode(next.value, next.value.timestamp / 1000, request.formats);
  }
}

const fail = (): void => answer({ kind: "failed" });

addEventListener("message", ({ data }: MessageEvent<DecoderRequest>) => {
  serve(data).catch(fail);
});

prepareZXingModule({
  // Left alone, the library fetches this file from a CDN.
  overrides: { locateFile: (file: string) => `${location.origin}/${file}` },
  fireImmediately: true,
}).then(() => answer({ kind: "ready" }), fail);
