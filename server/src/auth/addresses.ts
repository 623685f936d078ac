import { isIPv6, type AddressInfo } from "node:net";
import { networkInterfaces } from "node:os";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { HttpError } from "../failures";
import type { SignInOptions } from "./options";

export const RETURN_PATH = "/signed-in";
const PHONE_REDIRECT = `textbook-tracker:/${RETURN_PATH}`;
const EXPO_GO_PATH = `/--${RETURN_PATH}`;

export const isLoopback = ({ hostname }: URL): boolean =>
  ["localhost", "127.0.0.1", "[::1]"].includes(hostname);

const asHostname = (address: string): string => (isIPv6(address) ? `[${address}]` : address);
const machineAddresses = (): string[] =>
  Object.values(networkInterfaces()).flatMap((all = []) => all.map(({ address }) => address));

/** Where the service lives, and where a sign-in may return to. A Host header only ever picks among these. */
export class OwnAddresses {
  constructor(
    private readonly server: FastifyInstance,
    private readonly options: SignInOptions,
  ) {}

  originOf(request: FastifyRequest): string {
    if (this.options.publicUrl) return this.options.publicUrl;
    const url = URL.parse(`http://${request.host}`);
    if (url && this.isOwn(url)) return url.origin;
    throw new HttpError(
      400,
      "Sign-in is not set up for this address. Whoever runs the service must set PUBLIC_URL to it.",
    );
  }

  allowsRedirect(uri: string): boolean {
    if (uri === PHONE_REDIRECT) return true;
    const url = URL.parse(uri);
    if (!url) return false;
    if (this.options.localNetwork && uri === `exp://${url.host}${EXPO_GO_PATH}`)
      return isLoopback(url) || machineAddresses().map(asHostname).includes(url.hostname);
    return uri === url.origin + RETURN_PATH && this.isOwn(url);
  }

  private isOwn(url: URL): boolean {
    if (this.options.publicUrl) return url.origin === this.options.publicUrl;
    if (url.protocol !== "http:") return false;
    // On any port, since a tunnel or a container may map ours to another.
    if (isLoopback(url)) return true;
    return (this.server.addresses() as AddressInfo[]).some(({ address, port }) => {
      const addresses = ["0.0.0.0", "::"].includes(address) ? machineAddresses() : [address];
      return port === Number(url.port || 80) && addresses.map(asHostname).includes(url.hostname);
    });
  }
}
