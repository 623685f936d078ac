import { type CSSProperties, type ReactElement, useEffect, useRef, useState } from "react";
import type { CameraFeedProps } from "./feed";
import { WEB_RULES } from "./sightings";
import { startWebCamera } from "./webCamera";

export const FEED_RULES = WEB_RULES;

/** Not expo-camera's web view: that decodes on the page's thread, and too seldom to see a book leave. */
export function CameraFeed({
  formats,
  torch,
  sightings,
  onProblem,
}: CameraFeedProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();
  // BarcodeCamera mounts a new feed when the formats change.
  const [formatsAtMount] = useState(formats);

  useEffect(() => {
    if (!video.current) return;
    sightings.cameraRestarted();
    return startWebCamera({
      video: video.current,
      formats: formatsAtMount,
      onOpen: setTrack,
      onFrame: (codes, at) => sightings.examine(codes, at),
      onProblem,
    });
  }, [formatsAtMount, sightings, onProblem]);

  useEffect(() => {
    // A camera without a lamp refuses, and there is nothing to do about that.
    track?.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] }).catch(() => {});
  }, [track, torch]);

  return <video ref={video} autoPlay muted playsInline aria-hidden style={fill} />;
}

const fill: CSSProperties = {
  position: "absolute",
  width: "100%",
  height: "100%",
  objectFit: "cover",
};
