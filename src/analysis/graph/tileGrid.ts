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

/** The ratio between neighbouring scales, which limits the stretch of a tile to 12%. */
const SCALE_RATIO = 2 ** (1 / 3);

/** From 100 ms, for 2 s across a tablet, to 14 minutes, for the longest take on a narrow phone. */
export const TILE_STEPS: TimeSteps = {
    durationsMs: Array.from({ length: 40 }, (_, exponent) => 100 * SCALE_RATIO ** exponent),
    minimumWidth: TILE_WIDTH / Math.sqrt(SCALE_RATIO),
};

/** Returns `current` itself while it still covers `range` at about the right scale, so that no tile is redrawn. */
export function fitPitchScale(range: PitchRange, height: number, current: PitchScale | null): PitchScale {
    const span = range.highPitch - range.lowPitch;
    const pxPerSemitone = SCALE_RATIO ** Math.round(Math.log(height / span) / Math.log(SCALE_RATIO));
    const isCurrentValid =
        current?.pxPerSemitone === pxPerSemitone && current.lowPitch <= range.lowPitch && current.highPitch >= range.highPitch;
    return isCurrentValid ? current : { pxPerSemitone, lowPitch: range.lowPitch - span / 2, highPitch: range.highPitch + span / 2 };
}
