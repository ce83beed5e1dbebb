export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 8, card: 12, sheet: 20, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;

/** For controls that float above a list or the map. Cards are flat. */
export const FLOATING_SHADOW = "0px 2px 8px rgba(15, 23, 42, 0.22)";
