export const SPACING = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADII = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 44;

export const TAB_BAR_HEIGHT = 64;
