import { enableScreens } from "react-native-screens";

export function prepareHost(): void {
  // Otherwise the tabs out of sight stay within reach of the keyboard.
  enableScreens();

  // The worker lets the page reload without a signal. Browsers offer it on HTTPS and localhost only.
  if (!__DEV__ && "serviceWorker" in navigator) {
    navigator.serviceWorker.register("/service-worker.js").catch(console.warn);
  }
}
