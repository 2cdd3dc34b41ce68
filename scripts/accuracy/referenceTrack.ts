import { getFrameTimeMs, UNVOICED_HZ } from '../../src/dsp/frames';
import { CENTS_PER_SEMITONE, computeCents } from '../../src/music/pitch';

const ROW_INTERVAL_MS = 10;

/**
 * Interpolates a `time_seconds,frequency_hz` track, with one row per 10 ms from 0, at the centre of each frame. A frame gets
 * `UNVOICED_HZ` unless both nearest rows are pitches within a semitone of each other.
 */
export function alignReferenceTrack(csv: string, frameCount: number): Float32Array {
    const [, ...rows] = csv.trim().split('\n');
    const rowsHz = rows.map((row) => Number(row.split(',')[1]));
    return Float32Array.from({ length: frameCount }, (_, frameIndex) => {
        const position = getFrameTimeMs(frameIndex) / ROW_INTERVAL_MS;
        const rowIndex = Math.floor(position);
        const beforeHz = rowsHz[rowIndex];
        const afterHz = rowsHz[rowIndex + 1];
        const isScored = beforeHz > 0 && afterHz > 0 && Math.abs(computeCents(afterHz, beforeHz)) <= CENTS_PER_SEMITONE;
        return isScored ? beforeHz + (position - rowIndex) * (afterHz - beforeHz) : UNVOICED_HZ;
    });
}
