import type { PitchRange } from './pitchRange';
import type { TimeSteps } from './timeSteps';

/**
 * The graph is a row of tiles. Each is drawn once, at a rounded scale, and then moved and stretched by transforms.
 * A narrow tile keeps the newest one, which is redrawn while live, cheap to rasterise.
 */
export const TILE_WIDTH = 120;

/** The vertical scale that tiles are drawn at, and the pitches that they cover. */
export interface PitchScale extends PitchRange {
    pxPerSemitone: number;
}

/** The ratio between neighbouring time scales, which limits the stretch of a tile to 12%. */
const SCALE_RATIO = 2 ** (1 / 3);

/** The vertical range moves with most notes, so it gets more tolerance before the tiles are redrawn. */
const MAXIMUM_VERTICAL_STRETCH = 1.3;

/** From 100 ms, for 2 s across a tablet, to 14 minutes, for the longest take on a narrow phone. */
export const TILE_STEPS: TimeSteps = {
    durationsMs: Array.from({ length: 40 }, (_, exponent) => 100 * SCALE_RATIO ** exponent),
    minimumWidth: TILE_WIDTH / Math.sqrt(SCALE_RATIO),
};

function canShowRange(scale: PitchScale, range: PitchRange, pxPerSemitone: number): boolean {
    const stretch = Math.max(pxPerSemitone / scale.pxPerSemitone, scale.pxPerSemitone / pxPerSemitone);
    return stretch <= MAXIMUM_VERTICAL_STRETCH && scale.lowPitch <= range.lowPitch && scale.highPitch >= range.highPitch;
}

/** Returns `current` itself while it still covers `range` at about the right scale, so that no tile is redrawn. */
export function fitPitchScale(range: PitchRange, height: number, current: PitchScale | null): PitchScale {
    const span = range.highPitch - range.lowPitch;
    const pxPerSemitone = height / span;
    if (current !== null && canShowRange(current, range, pxPerSemitone)) return current;
    return { pxPerSemitone, lowPitch: range.lowPitch - span, highPitch: range.highPitch + span };
}
