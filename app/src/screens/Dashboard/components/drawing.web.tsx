import { lazy } from "react";

/** The engine is 8 MB, so it is fetched from our own server only when a chart is first shown. */
export const Bars = lazy(async () => {
  const { LoadSkiaWeb } = await import("@shopify/react-native-skia/lib/module/web");
  // Into the cache first, as the engine's own loader leaves a rejection unhandled without a signal.
  await (await fetch("/canvaskit.wasm")).blob();
  await LoadSkiaWeb({ locateFile: (file: string) => `/${file}` });
  return import("./ClassBars");
});

let hasWebGl: boolean | undefined;

/** Without WebGL, Skia throws where no error boundary can catch it. */
export function canDraw(): boolean {
  hasWebGl ??= document.createElement("canvas").getContext("webgl2") !== null;
  return hasWebGl;
}
