import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

const KEY = "session-token";

export const readToken = (): Promise<string | null> => getItemAsync(KEY);
export const writeToken = (token: string | null): Promise<void> =>
  token ? setItemAsync(KEY, token) : deleteItemAsync(KEY);
