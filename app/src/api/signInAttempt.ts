import { sha256 } from "@noble/hashes/sha2";
import type { SignInConfig, TokenRequest } from "@textbook-tracker/domain";
import { AuthRequest, Prompt } from "expo-auth-session";
import { getRandomValues } from "expo-crypto";
import { base64url } from "rfc4648";
import { strings } from "../constants/strings";

export const RETURN_PATH = "signed-in";
export const ATTEMPT_KEY = "sign-in-attempt";

/** What must be remembered while the user is away on the sign-in page. */
export interface SignInAttempt {
  state: string;
  codeVerifier: string;
  redirectUri: string;
}

const urlSafe = (bytes: Uint8Array): string => base64url.stringify(bytes, { pad: false });
const randomText = (): string => urlSafe(getRandomValues(new Uint8Array(32)));

export async function startAttempt(
  { authorizationEndpoint, clientId, scopes }: SignInConfig,
  redirectUri: string,
): Promise<{ attempt: SignInAttempt; pageUrl: string }> {
  const attempt = { state: randomText(), codeVerifier: randomText(), redirectUri };
  // The library appends its own "?", so an endpoint's query travels with the other parameters.
  const [endpoint = "", endpointQuery] = authorizationEndpoint.split("?");
  const request = new AuthRequest({
    clientId,
    scopes,
    redirectUri,
    state: attempt.state,
    // Phones are shared, and browsers keep cookies.
    prompt: Prompt.Login,
    // The library's PKCE needs crypto.subtle, which browsers withhold from a page on plain HTTP.
    usePKCE: false,
    extraParams: {
      ...Object.fromEntries(new URLSearchParams(endpointQuery)),
      code_challenge: urlSafe(sha256(attempt.codeVerifier)),
      code_challenge_method: "S256",
    },
  });
  return { attempt, pageUrl: await request.makeAuthUrlAsync({ authorizationEndpoint: endpoint }) };
}

/** Reads the address that the sign-in page sent the user back to. */
export function finishAttempt(attempt: SignInAttempt, returnUrl: string): TokenRequest {
  const answer = new URL(returnUrl).searchParams;
  if (answer.get("state") !== attempt.state) throw new Error(strings.signInPage.notOurs);
  const code = answer.get("code");
  // The provider's own description is meant for developers.
  if (!code) throw new Error(strings.signInPage.refused);
  const { codeVerifier, redirectUri } = attempt;
  return { code, codeVerifier, redirectUri, issuer: answer.get("iss") ?? undefined };
}
