import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { column } from "../constants/layout";
import { usePalette } from "../hooks/usePalette";

/** The window: system bars in the theme's colours, and a centred column on wide screens. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const { background, dark } = usePalette();

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <GestureHandlerRootView style={[styles.window, { backgroundColor: background }]}>
      <SafeAreaProvider>
        <StatusBar style={dark ? "light" : "dark"} />
        <View style={styles.column}>{children}</View>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 }, column: { ...column, flex: 1 } });
