import type { Sightings } from "./sightings";

export type CodeFormat = "ean13" | "code128" | "qr";

/** An ISBN is printed as EAN-13, and a bundle label as Code 128. */
export const BOOK_FORMATS: readonly CodeFormat[] = ["ean13", "code128"];

export type CameraProblem = "denied" | "unavailable" | "insecure" | "decoder";

/** What the phone's camera and its web twin both take. The camera runs while one is mounted. */
export interface CameraFeedProps {
  formats: readonly CodeFormat[];
  torch: boolean;
  sightings: Sightings;
  onProblem: (problem: CameraProblem) => void;
}
