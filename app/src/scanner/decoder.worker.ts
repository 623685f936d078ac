/** The web build's barcode decoder. It runs in a worker, so that it never holds up the screen. */
import { prepareZXingModule } from "zxing-wasm/reader";
import type { CodeFormat } from "./feed";
import { findCodes } from "./findCodes";
import type { GreyPicture } from "./lighting";

export type DecoderRequest = { formats: readonly CodeFormat[] } & (
  { frames: ReadableStream<VideoFrame> } | { picture: ImageBitmap; at: number }
);

export type DecoderAnswer =
  { kind: "ready" } | { kind: "failed" } | { kind: "frame"; codes: string[]; at: number };

const answer = (message: DecoderAnswer): void => postMessage(message);
let codes: string[] = [];

async function toGrey(picture: VideoFrame | ImageBitmap): Promise<GreyPicture> {
  // A camera's own formats start with a plane of brightness. Copying it needs no canvas, which
  // can make a worker wait for the page's thread.
  if ("format" in picture && ["I420", "NV12"].includes(picture.format ?? "")) {
    const { width = 0, height = 0 } = picture.visibleRect ?? {};
    const planes = new Uint8ClampedArray(picture.allocationSize());
    await picture.copyTo(planes);
    return { width, height, pixels: planes.subarray(0, width * height) };
  }
  const [width, height] =
    "format" in picture
      ? [picture.displayWidth, picture.displayHeight]
      : [picture.width, picture.height];
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("This browser cannot draw in a worker");
  context.drawImage(picture, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  const pixels = new Uint8ClampedArray(width * height);
  // Green carries most of a colour's brightness.
  for (let i = 0; i < pixels.length; i++) pixels[i] = data[4 * i + 1] ?? 0;
  return { width, height, pixels };
}

async function decode(
  picture: VideoFrame | ImageBitmap,
  at: number,
  formats: readonly CodeFormat[],
): Promise<void> {
  const grey = await toGrey(picture);
  picture.close();
  codes = await findCodes(grey, formats, codes);
  answer({ kind: "frame", codes, at });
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
