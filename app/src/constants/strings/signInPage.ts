export const signInPage = {
  notOurs: "That sign-in was not started here. Sign in again.",
  refused: "The sign-in page did not let you in. Try again, or contact your block office.",
};
