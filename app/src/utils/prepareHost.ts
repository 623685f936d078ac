import { preventAutoHideAsync } from "expo-splash-screen";

/** What the platform needs before the first render. On a phone: keep the splash up. */
export function prepareHost(): void {
  void preventAutoHideAsync();
}
