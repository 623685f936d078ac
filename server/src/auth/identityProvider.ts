import type { SignInConfig, TokenRequest } from "@textbook-tracker/domain";
import type { FastifyRequest } from "fastify";
import * as oidc from "openid-client";
import { HttpError } from "../failures";

/** Whoever vouches for a user: our own sign-in page, or the state's provider. */
export interface IdentityProvider {
  configFor(request: FastifyRequest): Promise<SignInConfig>;
  /** The subject of the account that signed in. */
  redeem(request: TokenRequest): Promise<string>;
}

const staleCode = (): HttpError =>
  new HttpError(400, "That sign-in has expired or was already used. Sign in again.");

export async function redeemCode(
  client: oidc.Configuration,
  { code, codeVerifier, redirectUri, issuer }: TokenRequest,
): Promise<{ claims: oidc.IDToken; accessToken: string }> {
  const expectedIssuer = client.serverMetadata().issuer;
  if (issuer !== undefined && issuer !== expectedIssuer)
    throw new HttpError(400, "That sign-in came from another service. Sign in again.");
  const returnUrl = new URL(redirectUri);
  // There is only one provider, so an answer that names none cannot be mistaken for another's.
  returnUrl.search = new URLSearchParams({ code, iss: expectedIssuer }).toString();
  const tokens = await oidc
    .authorizationCodeGrant(client, returnUrl, { pkceCodeVerifier: codeVerifier })
    .catch((error: unknown) => {
      const isCodeRefused =
        error instanceof oidc.ResponseBodyError &&
        ["invalid_grant", "invalid_request"].includes(error.error);
      throw isCodeRefused ? staleCode() : error;
    });
  const claims = tokens.claims();
  if (!claims) throw staleCode();
  return { claims, accessToken: tokens.access_token };
}
