import { OperatorError } from "../failures";
import { isLoopback } from "./addresses";
import type { OutsideProviderSettings, SignInOptions } from "./options";

function publicOrigin(setting: string): string {
  const url = URL.parse(setting);
  if (url && ["http:", "https:"].includes(url.protocol) && url.href === `${url.origin}/`)
    return url.origin;
  throw new OperatorError(
    "PUBLIC_URL must be an address with no path, such as https://textbooks.example.org.",
  );
}

function outsideProviderSettings(): OutsideProviderSettings | undefined {
  const issuer = process.env.OIDC_ISSUER;
  const clientId = process.env.OIDC_CLIENT_ID;
  const clientSecret = process.env.OIDC_CLIENT_SECRET || undefined;
  const subjectClaim = process.env.OIDC_SUBJECT_CLAIM || undefined;
  if (!(issuer || clientId || clientSecret || subjectClaim)) return undefined;
  if (!issuer || !clientId)
    throw new OperatorError("Your own provider needs both OIDC_ISSUER and OIDC_CLIENT_ID.");
  const url = URL.parse(issuer);
  if (!url || !(url.protocol === "https:" || (url.protocol === "http:" && isLoopback(url))))
    throw new OperatorError("OIDC_ISSUER must be an https:// address.");
  return { issuer, clientId, clientSecret, subjectClaim };
}

/** What the environment says of sign-in. No setting turns on one-tap accounts. */
export function signInSettings(): SignInOptions {
  const publicUrl = process.env.PUBLIC_URL;
  return {
    publicUrl: publicUrl ? publicOrigin(publicUrl) : undefined,
    outsideProvider: outsideProviderSettings(),
  };
}
