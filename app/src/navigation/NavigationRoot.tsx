import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { type PropsWithChildren, type ReactElement, useMemo } from "react";
import { strings } from "../constants/strings";
import { usePalette } from "../hooks/usePalette";
import { linking } from "./linking";

const documentTitle = { formatter: () => strings.common.appName };

export function NavigationRoot({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.dark,
      colors: {
        primary: palette.primary.text,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.border,
        notification: palette.error.text,
      },
    }),
    [palette],
  );
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={documentTitle}>
      {children}
    </NavigationContainer>
  );
}
