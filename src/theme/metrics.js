export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

/** Minimum width and height of a control, in dp. */
export const TOUCH_TARGET = 48;

/** Duration of sheet, toast and success transitions, in milliseconds. */
export const TRANSITION_DURATION = 200;
