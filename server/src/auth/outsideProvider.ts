import type { FastifyBaseLogger } from "fastify";
import * as oidc from "openid-client";
import { HttpError } from "../failures";
import { loggable } from "../http/problems";
import { isLoopback } from "./addresses";
import { redeemCode, type IdentityProvider } from "./identityProvider";
import type { OutsideProviderSettings } from "./options";

/** Shorter than the app's own time-out, so that the user hears the cause. */
const TIMEOUT_SECONDS = 10;
const SCOPE_OF_CLAIM: Record<string, string> = { sub: "openid", email: "email" };

export function outsideProvider(
  { issuer, clientId, clientSecret, subjectClaim = "sub" }: OutsideProviderSettings,
  log: FastifyBaseLogger,
): IdentityProvider {
  const issuerUrl = new URL(issuer);
  let discovered: oidc.Configuration | undefined;

  /** Discovers on first use, so that phones keep syncing while the provider is down. */
  async function withClient<Result>(
    work: (client: oidc.Configuration) => Result | Promise<Result>,
  ): Promise<Result> {
    try {
      discovered ??= await oidc.discovery(
        issuerUrl,
        clientId,
        undefined,
        clientSecret ? oidc.ClientSecretBasic(clientSecret) : oidc.None(),
        {
          timeout: TIMEOUT_SECONDS,
          execute: isLoopback(issuerUrl) ? [oidc.allowInsecureRequests] : [],
        },
      );
      return await work(discovered);
    } catch (error) {
      if (error instanceof HttpError) throw error;
      log.error({ failure: loggable(error) }, "the provider at OIDC_ISSUER failed");
      throw new HttpError(502, "The state's sign-in service is not working. Try again shortly.");
    }
  }

  return {
    configFor: () =>
      withClient((client) => {
        const authorizationEndpoint = client.serverMetadata().authorization_endpoint;
        if (!authorizationEndpoint) throw new Error("It names no authorization endpoint.");
        const scopes = new Set(["openid", SCOPE_OF_CLAIM[subjectClaim] ?? "profile"]);
        return { authorizationEndpoint, clientId, scopes: [...scopes] };
      }),

    redeem: (request) =>
      withClient(async (client) => {
        const { claims, accessToken } = await redeemCode(client, request);
        const account =
          subjectClaim in claims
            ? claims
            : await oidc.fetchUserInfo(client, accessToken, claims.sub);
        if (subjectClaim === "email" && account.email_verified === false)
          throw new HttpError(400, "Confirm your email address with the sign-in service first.");
        const subject = account[subjectClaim];
        if (typeof subject !== "string" && typeof subject !== "number")
          throw new Error(`It sent no "${subjectClaim}" claim. Check OIDC_SUBJECT_CLAIM.`);
        return String(subject);
      }),
  };
}
