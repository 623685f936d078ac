import { type ReactElement, useState } from "react";
import { Linking, Platform, StyleSheet, View } from "react-native";
import { Button, Icon, Text } from "../components/UI";
import { centred, inline, space } from "../constants/layout";
import { strings } from "../constants/strings";
import type { CameraProblem } from "./feed";

interface Props {
  problem: CameraProblem;
  onRetry: () => void;
}

/** Stands in the preview's place, so it is kept small. */
export function CameraTrouble({ problem, onRetry }: Props): ReactElement {
  const words = strings.camera;
  const inBrowser = Platform.OS === "web";
  const [settingsFailed, setSettingsFailed] = useState(false);
  const { title, message } = words.problems[problem];
  const advice = inBrowser && problem === "denied" ? words.allowInBrowser : message;

  function openSettings(): void {
    Linking.openSettings().catch(() => setSettingsFailed(true));
  }

  return (
    <View role="alert" style={styles.trouble}>
      <View style={inline}>
        <Icon name="videocam-off-outline" size={24} tone="warning" />
        <Text variant="cardTitle" heading={2} style={styles.title}>
          {title}
        </Text>
      </View>
      <Text tone="muted" centered>
        {settingsFailed ? words.settingsDidNotOpen : advice}
      </Text>
      <View style={styles.actions}>
        {!inBrowser && (
          <Button
            variant="dashed"
            icon="settings-outline"
            label={words.openSettings}
            onPress={openSettings}
          />
        )}
        <Button
          variant={inBrowser ? "dashed" : "text"}
          icon="refresh"
          label={strings.common.retry}
          onPress={onRetry}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  trouble: { ...centred, flexGrow: 1, gap: space.sm, padding: space.lg },
  title: { flexShrink: 1 },
  actions: { ...inline, flexWrap: "wrap", justifyContent: "center" },
});
