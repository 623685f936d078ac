import type { Palette } from "../constants/colors";
import { usePalette } from "./usePalette";

const sheets = { light: new WeakMap<object, unknown>(), dark: new WeakMap<object, unknown>() };

/** Builds a module's styles once per palette, however many rows use them. */
export function useStyles<Styles>(stylesFor: (palette: Palette) => Styles): Styles {
  return sheetFor(stylesFor, usePalette());
}

function sheetFor<Styles>(stylesFor: (palette: Palette) => Styles, palette: Palette): Styles {
  const built = palette.dark ? sheets.dark : sheets.light;
  if (!built.has(stylesFor)) built.set(stylesFor, stylesFor(palette));
  return built.get(stylesFor) as Styles;
}
