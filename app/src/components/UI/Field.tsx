import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Palette } from "../../constants/colors";
import { inline, radius, space, touchTarget } from "../../constants/layout";
import { DetailRow } from "./Rows";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <View accessible role="alert" aria-live="polite">
          <DetailRow icon="alert-circle" tone="error" text={error} />
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The box that every kind of input shares. */
export const inputStylesFor = (palette: Palette) =>
  StyleSheet.create({
    box: {
      minHeight: touchTarget,
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderWidth: 1,
      borderColor: palette.muted.fill,
      borderRadius: radius.md,
      backgroundColor: palette.surface,
    },
    text: { fontSize: 16, color: palette.text },
    invalid: { borderColor: palette.error.text },
    beside: inline,
    grow: { flex: 1, minWidth: 0 },
  });
