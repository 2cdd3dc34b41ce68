import { CENTS_PER_OCTAVE } from '../../music/pitch';
import { HOP_SIZE, SAMPLE_RATE_HZ, UNVOICED_HZ, WINDOW_SIZE } from '../frames';

/** The shifter's instructions, one value for each of the detector's frames. */
export interface ShiftTrack {
    freqHz: Float32Array;
    /** Positive raises the pitch. NaN copies the audio unchanged. */
    shiftCents: Float32Array;
}

/** Adjacent frames that differ by more than this lie across a note change, or one of them is a detector error. */
const MAXIMUM_FREQUENCY_CHANGE = 0.03;

/** Returns a fractional frame index. The first and the last frame extend to the ends of the audio. */
function getFramePosition(samplePosition: number, frameCount: number): number {
    return Math.max(0, Math.min(frameCount - 1, (samplePosition - WINDOW_SIZE / 2) / HOP_SIZE));
}

/** Returns the output frequency divided by the input frequency, or null where the audio is to be copied. */
export function interpolateRatio({ shiftCents }: ShiftTrack, samplePosition: number): number | null {
    if (shiftCents.length === 0) return null;
    const framePosition = getFramePosition(samplePosition, shiftCents.length);
    const nearestCents = shiftCents[Math.round(framePosition)];
    if (Number.isNaN(nearestCents)) return null;
    const earlierCents = shiftCents[Math.floor(framePosition)];
    const laterCents = shiftCents[Math.ceil(framePosition)];
    const cents = earlierCents + (framePosition % 1) * (laterCents - earlierCents);
    return 2 ** ((Number.isNaN(cents) ? nearestCents : cents) / CENTS_PER_OCTAVE);
}

/** Returns the period in samples, or null where the two nearest frames do not agree on one. */
export function interpolatePeriod({ freqHz }: ShiftTrack, samplePosition: number): number | null {
    const framePosition = getFramePosition(samplePosition, freqHz.length);
    const earlierHz = freqHz[Math.floor(framePosition)];
    const changeHz = freqHz[Math.ceil(framePosition)] - earlierHz;
    if (earlierHz === UNVOICED_HZ || Math.abs(changeHz) > MAXIMUM_FREQUENCY_CHANGE * earlierHz) return null;
    return SAMPLE_RATE_HZ / (earlierHz + (framePosition % 1) * changeHz);
}
