export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { sm: 8, md: 12, lg: 16, xl: 24, full: 999 } as const;
export const durations = { short: 150, medium: 250 } as const;

export const GUTTER = spacing.lg;
export const BORDER_WIDTH = 1;
export const TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
