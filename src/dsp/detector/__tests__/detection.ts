import { computeCents } from '../../../music/pitch';
import { UNVOICED_HZ } from '../../frames';
import { createPitchDetector, DEFAULT_DETECTOR_OPTIONS, type DetectorOptions } from '../pitchDetector';

export function detectFrames(samples: Float32Array, options: Partial<DetectorOptions> = {}) {
    return createPitchDetector({ ...DEFAULT_DETECTOR_OPTIONS, ...options }).processSamples(samples);
}

export function countVoicedFrames(freqHz: Float32Array) {
    return freqHz.filter((frequencyHz) => frequencyHz !== UNVOICED_HZ).length;
}

/** Returns Infinity when a frame has no pitch, and throws when there is no frame. */
export function findLargestErrorCents(freqHz: Float32Array, expectedHz: number) {
    const errorsCents = Array.from(freqHz, (frequencyHz) => Math.abs(computeCents(frequencyHz, expectedHz)));
    return errorsCents.reduce((largest, errorCents) => Math.max(largest, errorCents));
}
