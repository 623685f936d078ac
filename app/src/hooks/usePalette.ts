import { type Palette, palettes } from "../constants/colors";
import { useAppearance } from "../state/appearance";

export function usePalette(): Palette {
  return useAppearance(({ choice, systemIsDark }) => {
    if (choice !== "system") return palettes[choice];
    return systemIsDark ? palettes.dark : palettes.light;
  });
}
