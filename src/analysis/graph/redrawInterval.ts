import { FRAME_INTERVAL_MS } from '../../dsp/frames';
import type { FrameReader } from '../frameSource';

/** The live graph advances 14 times a second. */
const REDRAW_INTERVAL_FRAMES = 6;
export const REDRAW_INTERVAL_MS = REDRAW_INTERVAL_FRAMES * FRAME_INTERVAL_MS;

/** Returns the reader's end index, rounded down so that it changes once in each redraw interval. */
export function getRedrawIndex(reader: FrameReader): number {
    return Math.floor(reader.getEndIndex() / REDRAW_INTERVAL_FRAMES) * REDRAW_INTERVAL_FRAMES;
}
