/** A stretch of time, drawn `width` pixels wide. */
export interface TimeSlice {
    startMs: number;
    durationMs: number;
    width: number;
}

/** Path coordinates are integers in tenths of a pixel, because Hermes formats an integer far faster than a fraction. */
export const PATH_UNITS_PER_PX = 10;
