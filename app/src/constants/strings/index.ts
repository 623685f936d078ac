import { account } from "./account";
import { camera } from "./camera";
import { home } from "./home";
import { sync } from "./sync";
import { common } from "./common";
import { paper } from "./paper";
import { signInPage } from "./signInPage";

/** Every word that the user reads, by topic. */
export const strings = {
  account,
  camera,
  home,
  sync,
  common,
  paper,
  signInPage,
};
