export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, hero: 20, sheet: 24, pill: 999 } as const;
export const duration = { quick: 200, gentle: 300 } as const;

export const touchTarget = 48;
/** On wide screens the app is a centred column of this width. */
export const columnWidth = 640;
export const displayFont = "Fredoka";

/** Marks actions and the selected item. Give it a `borderColor`. */
export const dashedOutline = { borderWidth: 1.5, borderStyle: "dashed" } as const;
export const column = { width: "100%", maxWidth: columnWidth, alignSelf: "center" } as const;
export const centred = { alignItems: "center", justifyContent: "center" } as const;
export const inline = { flexDirection: "row", alignItems: "center", gap: space.sm } as const;
