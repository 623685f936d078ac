import { type BarcodeScanningResult, CameraView, useCameraPermissions } from "expo-camera";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import type { CameraFeedProps } from "./feed";
import { PHONE_RULES } from "./sightings";

export const FEED_RULES = PHONE_RULES;

/** The code as it is printed, or null if the reader gave something that cannot be right. */
function printedCode({ type, raw, data }: BarcodeScanningResult): string | null {
  // On Android `data` is a version for display, and a missing value arrives as the word "null".
  const text = raw ?? data;
  if (!text || text === "null") return null;
  if (type !== "ean13" && type !== "upc_a") return text;
  // An EAN-13 that starts with 0 arrives without it, and would pass for a 12-character label.
  return /^\d{12,13}$/.test(text) ? text.padStart(13, "0") : null;
}

export function CameraFeed({
  formats,
  torch,
  sightings,
  onProblem,
}: CameraFeedProps): ReactElement | null {
  const [permission, requestPermission] = useCameraPermissions();
  const status = permission?.status;
  const allowed = status === "granted";
  const sawCode = useRef(false);

  // It asks only the first time. Android's question restarts this feed, so asking again would loop.
  useEffect(() => {
    if (status === "undetermined") requestPermission().catch(() => onProblem("unavailable"));
    if (status === "denied") onProblem("denied");
  }, [status, requestPermission, onProblem]);

  // The phone reports no empty frames, so a tick without a code stands for one. A stall that holds
  // up the camera's events holds up the ticks too.
  useEffect(() => {
    if (!allowed) return;
    sightings.cameraRestarted();
    const ticker = setInterval(() => {
      if (!sawCode.current) sightings.examine([], performance.now());
      sawCode.current = false;
    }, FEED_RULES.frameWorthMs);
    return () => clearInterval(ticker);
  }, [allowed, sightings]);

  function handleScan(result: BarcodeScanningResult): void {
    const code = printedCode(result);
    if (code === null) return;
    sawCode.current = true;
    sightings.examine([code], performance.now());
  }

  if (!allowed) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={torch}
      barcodeScannerSettings={{ barcodeTypes: [...formats] }}
      onBarcodeScanned={handleScan}
      onCameraReady={() => sightings.cameraRestarted()}
      onMountError={() => onProblem("unavailable")}
    />
  );
}
