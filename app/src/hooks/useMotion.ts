import type { ViewStyle } from "react-native";
import { type CSSStyle, useReducedMotion } from "react-native-reanimated";

export type Motion = CSSStyle<ViewStyle>;

/** Gives back an animation style, unless the user has asked for less motion. */
export function useMotion(motion: Motion): Motion | undefined {
  return useReducedMotion() ? undefined : motion;
}
