import {
  signInConfigSchema,
  tokenResponseSchema,
  type SignInConfig,
  type TokenRequest,
  type TokenResponse,
} from "@textbook-tracker/domain";
import { client } from "./client";

export async function fetchSignInConfig(): Promise<SignInConfig> {
  return signInConfigSchema.parse((await client.get<unknown>("/auth/config")).data);
}

export async function redeemCode(request: TokenRequest): Promise<TokenResponse> {
  return tokenResponseSchema.parse((await client.post<unknown>("/auth/token", request)).data);
}

export async function revokeToken(token: string): Promise<void> {
  await client.post("/auth/logout", {}, { headers: { Authorization: `Bearer ${token}` } });
}
