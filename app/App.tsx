import { Fredoka_500Medium } from "@expo-google-fonts/fredoka/500Medium";
import Ionicons from "@expo/vector-icons/Ionicons";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { queryClient } from "./src/api/queryClient";
import { AppFrame } from "./src/components/AppFrame";
import { ErrorBoundary } from "./src/components/ErrorBoundary";
import { NoticeHost } from "./src/components/NoticeHost";
import { displayFont } from "./src/constants/layout";
import { NavigationRoot } from "./src/navigation/NavigationRoot";
import { SessionGate } from "./src/navigation/SessionGate";
import { loadAppearance, useAppearance } from "./src/state/appearance";
import { launch, useLaunch } from "./src/state/launch";

export function App(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({ [displayFont]: Fredoka_500Medium, ...Ionicons.font });
  const appearanceLoaded = useAppearance((state) => state.loaded);
  const isLaunched = useLaunch((state) => state.phase !== "starting");
  // A missing font must not keep anyone from their work.
  const ready = (fontsLoaded || fontError !== null) && appearanceLoaded && isLaunched;

  useEffect(() => {
    void loadAppearance();
    void launch();
  }, []);

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <AppFrame>
      <ErrorBoundary>
        <QueryClientProvider client={queryClient}>
          <NavigationRoot>
            <SessionGate />
          </NavigationRoot>
        </QueryClientProvider>
      </ErrorBoundary>
      <NoticeHost />
    </AppFrame>
  );
}
