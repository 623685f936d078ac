import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import Provider from "oidc-provider";

const CLIENT = { clientId: "textbooks", clientSecret: "a secret: with % signs" };

/** A state's own OpenID Connect provider on loopback. It lets in whichever staff number is typed. */
export async function startOtherIssuer() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return {
    settings: { issuer, ...CLIENT, subjectClaim: "preferred_username" },
    /** Starts answering, once the app's address is known. */
    register(appOrigin: string) {
      const provider = new Provider(issuer, {
        clients: [
          {
            client_id: CLIENT.clientId,
            client_secret: CLIENT.clientSecret,
            redirect_uris: [`${appOrigin}/signed-in`],
          },
        ],
        cookies: { keys: ["for tests"] },
        claims: { profile: ["preferred_username"] },
        features: { devInteractions: { enabled: false } },
        findAccount: (_context, id) => ({
          accountId: id,
          claims: () => ({ sub: id, preferred_username: id.replace("opaque-", "") }),
        }),
      });
      const handle = provider.callback();
      server.on("request", async (request, response) => {
        if (!request.url.startsWith("/interaction/")) return handle(request, response);
        if (request.method === "GET")
          return response
            .setHeader("content-type", "text/html")
            .end(
              '<form method="post"><label>Staff number <input name="subject"></label><button>Continue</button></form>',
            );
        const subject = new URLSearchParams(await text(request)).get("subject");
        if (!subject)
          return provider.interactionFinished(request, response, { error: "access_denied" });
        const accountId = `opaque-${subject}`;
        const grant = new provider.Grant({ accountId, clientId: CLIENT.clientId });
        grant.addOIDCScope("openid profile");
        await provider.interactionFinished(request, response, {
          login: { accountId },
          consent: { grantId: await grant.save() },
        });
      });
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
