import { camera } from "./camera";
import { common } from "./common";

/** Every word that the user reads, by topic. */
export const strings = {
  camera,
  common,
};
