import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState, Screen } from "../components/UI";
import { strings } from "../constants/strings";
import { WorkspaceContext } from "../hooks/useRecords";
import { SignIn } from "../screens/SignIn";
import { useLaunch } from "../state/launch";
import { noteTouch, useSession } from "../state/session";
import { useSync } from "../state/sync";
import { AppStack } from "./AppStack";

/** Watches every touch, and takes none. */
function observeTouch(): boolean {
  noteTouch();
  return false;
}

/** The app for a signed-in user, and Sign-in for everyone else. */
export function SessionGate(): ReactElement | null {
  const isDisplaced = useLaunch((state) => state.phase === "displaced");
  const isSignedIn = useSession((state) => state.session?.lock === null);
  const workspace = useSync((state) => state.workspace);

  if (isDisplaced) {
    return (
      <Screen>
        <EmptyState
          icon="browsers-outline"
          title={strings.account.displaced}
          message={strings.account.displacedHint}
        />
      </Screen>
    );
  }
  if (!isSignedIn) return <SignIn />;
  if (!workspace) return null;
  return (
    <WorkspaceContext value={workspace}>
      <View style={styles.fill} onStartShouldSetResponderCapture={observeTouch}>
        <AppStack />
      </View>
    </WorkspaceContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
