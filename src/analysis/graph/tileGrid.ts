import type { PitchRange } from './pitchRange';

/**
 * The graph is a row of tiles. Each is drawn once, at a rounded scale, and then moved and stretched by transforms.
 * A narrow tile keeps the newest one, which is redrawn while live, cheap to rasterise.
 */
export const TILE_WIDTH = 120;

/** The vertical scale that tiles are drawn at, and the pitches that they cover. */
export interface PitchScale extends PitchRange {
    pxPerSemitone: number;
}

/** Rounds to a power of the cube root of 2, so a transform stretches a tile by at most 12%. */
function roundScale(scale: number): number {
    'worklet';
    return 2 ** (Math.round(Math.log2(scale) * 3) / 3);
}

export function computeTileDurationMs(msPerPx: number): number {
    'worklet';
    return TILE_WIDTH * roundScale(msPerPx);
}

/** Returns `current` itself while it still covers `range` at about the right scale, so that no tile is redrawn. */
export function fitPitchScale(range: PitchRange, height: number, current: PitchScale | null): PitchScale {
    const span = range.highPitch - range.lowPitch;
    const pxPerSemitone = roundScale(height / span);
    const isCurrentValid =
        current?.pxPerSemitone === pxPerSemitone && current.lowPitch <= range.lowPitch && current.highPitch >= range.highPitch;
    return isCurrentValid ? current : { pxPerSemitone, lowPitch: range.lowPitch - span / 2, highPitch: range.highPitch + span / 2 };
}
