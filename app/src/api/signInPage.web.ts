import type { SignInConfig, TokenRequest } from "@textbook-tracker/domain";
import {
  ATTEMPT_KEY,
  finishAttempt,
  RETURN_PATH,
  startAttempt,
  type SignInAttempt,
} from "./signInAttempt";

/**
 * Leaves for the sign-in page, since a pop-up is lost if either page isolates its window. It settles
 * only if the browser's Back button revives this page, which is the user backing out.
 */
export async function openSignInPage(config: SignInConfig): Promise<TokenRequest | null> {
  const { attempt, pageUrl } = await startAttempt(config, `${location.origin}/${RETURN_PATH}`);
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  location.assign(pageUrl);
  return new Promise((resolve) =>
    window.addEventListener("pageshow", (event) => event.persisted && resolve(null)),
  );
}

/** The answer that the sign-in page sent this tab back with, once. */
export async function takeSignInResult(): Promise<TokenRequest | null> {
  if (location.pathname !== `/${RETURN_PATH}`) return null;
  const returnUrl = location.href;
  history.replaceState(null, "", "/");
  const saved = sessionStorage.getItem(ATTEMPT_KEY);
  sessionStorage.removeItem(ATTEMPT_KEY);
  return saved ? finishAttempt(JSON.parse(saved) as SignInAttempt, returnUrl) : null;
}
