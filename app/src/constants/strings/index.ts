import { common } from "./common";

/** Every word that the user reads, by topic. */
export const strings = {
  common,
};
