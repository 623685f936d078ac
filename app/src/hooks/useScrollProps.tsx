import { Platform, RefreshControl, type ScrollViewProps, StyleSheet } from "react-native";
import { space } from "../constants/layout";
import { usePalette } from "./usePalette";

export interface Refresh {
  refreshing?: boolean;
  onRefresh?: () => void;
}

/** A screen's gutters, keyboard handling and pull to refresh, to spread on a list or ScrollView. */
export function useScrollProps({ refreshing = false, onRefresh }: Refresh = {}): Pick<
  ScrollViewProps,
  "contentContainerStyle" | "keyboardShouldPersistTaps" | "refreshControl" | "tabIndex"
> {
  const palette = usePalette();
  return {
    contentContainerStyle: styles.content,
    keyboardShouldPersistTaps: "handled",
    // In a browser, a page of plain text must take focus to be scrolled with the keyboard.
    tabIndex: Platform.OS === "web" ? 0 : undefined,
    refreshControl:
      onRefresh && Platform.OS !== "web" ? (
        <RefreshControl
          refreshing={refreshing}
          onRefresh={onRefresh}
          tintColor={palette.primary.text}
          colors={[palette.primary.text]}
          progressBackgroundColor={palette.surface}
        />
      ) : undefined,
  };
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
});
