import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Palette } from "../../constants/colors";
import { centred, radius } from "../../constants/layout";
import { useStyles } from "../../hooks/useStyles";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface Props {
  /** Read by screen readers only: show the same words beside it, as in a `Row`. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: Props): ReactElement {
  const styles = useStyles(stylesFor);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={centred}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon name="checkmark" size={16} tone="primary" />}
        </View>
      </View>
    </Touchable>
  );
}

const stylesFor = (palette: Palette) =>
  StyleSheet.create({
    track: { width: 50, padding: 4, borderRadius: radius.pill, backgroundColor: palette.border },
    trackOn: { alignItems: "flex-end", backgroundColor: palette.primary.text },
    thumb: {
      ...centred,
      width: 22,
      height: 22,
      borderRadius: radius.pill,
      backgroundColor: palette.muted.text,
    },
    thumbOn: { backgroundColor: palette.onSolid },
  });
