/** The column of note names, left of the plot. */
export const GUTTER_WIDTH = 42;
export const LABEL_INSET = 10;
export const LABEL_HEIGHT = 20;
export const AXIS_HEIGHT = 22;
