import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../../constants/colors";
import { centred, space } from "../../constants/layout";
import { strings } from "../../constants/strings";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface EmptyProps {
  icon: IconName;
  title: string;
  /** One sentence on what to do next. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = "muted",
  action,
}: EmptyProps): ReactElement {
  return (
    <View role={tone === "error" ? "alert" : undefined} style={styles.state}>
      <Icon name={icon} size={64} tone={tone} />
      <Text variant="section" heading={2} centered>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" centered>
          {message}
        </Text>
      ) : null}
      {action && <Button variant="dashed" style={styles.action} {...action} />}
    </View>
  );
}

interface ErrorProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  title = strings.common.failed,
  message,
  onRetry,
}: ErrorProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={title}
      message={message}
      action={{ label: strings.common.retry, icon: "refresh", onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { ...centred, flexGrow: 1, gap: space.sm, padding: space.xxl },
  action: { marginTop: space.md },
});
