import { camera } from "./camera";
import { common } from "./common";
import { paper } from "./paper";
import { signInPage } from "./signInPage";

/** Every word that the user reads, by topic. */
export const strings = {
  camera,
  common,
  paper,
  signInPage,
};
