export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { sm: 4, md: 10, lg: 16, xl: 24, pill: 999 };

export const TOUCH_TARGET_SIZE = 48;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.38;

export const TABLET_MINIMUM_SIZE = 600;
export const SIDE_COLUMN_WIDTH = 340;
export const LIST_MAXIMUM_WIDTH = 600;
