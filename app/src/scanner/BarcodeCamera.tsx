import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from "react";
import { AppState, type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Text } from "../components/UI";
import type { Palette } from "../constants/colors";
import { centred, radius } from "../constants/layout";
import { strings } from "../constants/strings";
import { useStyles } from "../hooks/useStyles";
import { CameraFeed, FEED_RULES } from "./CameraFeed";
import { CameraTrouble } from "./CameraTrouble";
import { BOOK_FORMATS, type CameraFeedProps, type CameraProblem, type CodeFormat } from "./feed";
import { prepareFeedback } from "./feedback";
import { type SightingListener, Sightings } from "./sightings";

/** Children are drawn over the preview, and only while there is one. */
export interface BarcodeCameraProps extends SightingListener, PropsWithChildren {
  formats?: readonly CodeFormat[];
  torch?: boolean;
  /** Reports nothing but keeps watching, so a book that stays in view does not count afterwards. */
  paused?: boolean;
  /** Give it a `minHeight` rather than a `height`, so that an explanation in large text fits. */
  style?: StyleProp<ViewStyle>;
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** Reports each code once per showing, while its screen is in front. It asks for the camera itself. */
export function BarcodeCamera({
  formats = BOOK_FORMATS,
  torch = false,
  paused = false,
  onShown,
  onClearChange,
  style,
  children,
}: BarcodeCameraProps): ReactElement {
  const styles = useStyles(stylesFor);
  const focused = useIsFocused();
  const inForeground = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== "background",
  );
  // Outlives the feed: a phone call must not count the book under the camera a second time.
  const [sightings] = useState(() => new Sightings(FEED_RULES));

  useLayoutEffect(() => {
    sightings.listen({ onShown, onClearChange });
    sightings.setPaused(paused || !focused);
  }, [sightings, onShown, onClearChange, paused, focused]);

  useEffect(() => {
    if (focused) prepareFeedback();
    else sightings.forget();
  }, [sightings, focused]);

  return (
    <View style={[styles.frame, style]}>
      {focused && inForeground && (
        <RunningCamera key={formats.join()} formats={formats} torch={torch} sightings={sightings}>
          {children}
        </RunningCamera>
      )}
    </View>
  );
}

/** Mounted afresh on each return to the screen or the app, which also rechecks the permission. */
function RunningCamera({
  children,
  ...feed
}: PropsWithChildren<Omit<CameraFeedProps, "onProblem">>): ReactElement {
  const styles = useStyles(stylesFor);
  const [problem, setProblem] = useState<CameraProblem>();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (problem) return <CameraTrouble problem={problem} onRetry={() => setProblem(undefined)} />;
  return (
    <>
      <View accessible role="img" aria-label={strings.camera.preview} style={styles.preview}>
        <Text tone="muted">{strings.camera.starting}</Text>
        <CameraFeed {...feed} onProblem={setProblem} />
      </View>
      {children}
    </>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      minHeight: 180,
      overflow: "hidden",
      borderRadius: radius.lg,
      backgroundColor: palette.surface,
    },
    preview: { ...StyleSheet.absoluteFill, ...centred },
  });
