import { FRAME_INTERVAL_MS, getFrameIndex } from '../../dsp/frames';
import { clampValue } from '../clampValue';
import type { FrameReader } from '../frameSource';
import { VIBRATO_WINDOW_FRAMES } from '../vibrato';
import type { TimeSlice } from './timeSlice';

/** The live graph advances 14 times a second. */
const REDRAW_INTERVAL_FRAMES = 6;
export const REDRAW_INTERVAL_MS = REDRAW_INTERVAL_FRAMES * FRAME_INTERVAL_MS;

/** Returns the reader's end index, rounded down so that it changes once in each redraw interval. */
export function getRedrawIndex(reader: FrameReader): number {
    return Math.floor(reader.getEndIndex() / REDRAW_INTERVAL_FRAMES) * REDRAW_INTERVAL_FRAMES;
}

/** Returns a number that changes only while new frames fall in `slice`, or can still change its grades. */
export function getSliceRevision(reader: FrameReader, { startMs, durationMs }: TimeSlice): number {
    return clampValue(getRedrawIndex(reader), getFrameIndex(startMs), getFrameIndex(startMs + durationMs) + VIBRATO_WINDOW_FRAMES);
}
