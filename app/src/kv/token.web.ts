import { storage } from "./storage";

// A browser has no keychain.
const KEY = "session/1/token";

export const readToken = (): Promise<string | null> => storage.get(KEY);
export const writeToken = (token: string | null): Promise<void> =>
  token ? storage.set([[KEY, token]]) : storage.remove([KEY]);
