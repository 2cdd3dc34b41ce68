import type { GradedFrames } from '../analysis/gradedFrames';
import { UNVOICED_HZ } from '../dsp/frames';

export function computeShiftCents({ freqHz, cents }: GradedFrames): Float32Array {
    return cents.map((frameCents, index) => (freqHz[index] === UNVOICED_HZ ? NaN : -frameCents));
}
