import AsyncStorage from "@react-native-async-storage/async-storage";
import { Appearance, Platform } from "react-native";
import { create } from "zustand";
import { strings } from "../constants/strings";
import { notify } from "./notices";

export const appearanceChoices = ["system", "light", "dark"] as const;
export type AppearanceChoice = (typeof appearanceChoices)[number];

interface AppearanceState {
  choice: AppearanceChoice;
  systemIsDark: boolean;
  loaded: boolean;
}

const storageKey = "appearance";

export const useAppearance = create<AppearanceState>(() => ({
  choice: "system",
  systemIsDark: Appearance.getColorScheme() === "dark",
  loaded: false,
}));

Appearance.addChangeListener(({ colorScheme }) => {
  useAppearance.setState({ systemIsDark: colorScheme === "dark" });
});

function apply(choice: AppearanceChoice): void {
  useAppearance.setState({ choice, loaded: true });
  // The phone's own keyboard and date picker follow this.
  if (Platform.OS !== "web")
    Appearance.setColorScheme(choice === "system" ? "unspecified" : choice);
}

export async function loadAppearance(): Promise<void> {
  const saved = await AsyncStorage.getItem(storageKey).catch(() => null);
  apply(appearanceChoices.find((choice) => choice === saved) ?? "system");
}

export function chooseAppearance(choice: AppearanceChoice): void {
  apply(choice);
  AsyncStorage.setItem(storageKey, choice).catch(() => {
    notify(strings.common.appearanceNotSaved, "warning");
  });
}
