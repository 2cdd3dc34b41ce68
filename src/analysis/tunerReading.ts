import { type Grade, gradeCents } from '../music/grades';
import { CENTS_PER_SEMITONE } from '../music/pitch';
import { findTarget, type Target } from '../music/tuning';
import type { GradedFrames } from './gradedFrames';

/** What the tuner shows: a smoothed pitch, against a target with hysteresis. */
export interface TunerReading {
    target: Target;
    pitch: number;
    cents: number;
    grade: Grade;
}

/** The number of newest frames that `computeReading` needs. A reading outlasts its note by about this long (325 ms). */
export const READING_FRAME_COUNT = 28;

/** A pitch counts once this many consecutive frames agree on it, which noise does not achieve. */
const CONFIRMATION_FRAME_COUNT = 3;
const AGREEMENT_SEMITONES = 0.4;
const SMOOTHING_FRAME_COUNT = 15;
const NOTE_HYSTERESIS_SEMITONES = 0.1;

/** A smaller change keeps the previous reading, so a steady tone's last digit does not flicker. */
const DEADBAND_CENTS = 0.15;

function countAgreeingFrames(pitch: Float32Array, lastIndex: number): number {
    let frameCount = 1;
    while (
        frameCount < SMOOTHING_FRAME_COUNT &&
        frameCount <= lastIndex &&
        Math.abs(pitch[lastIndex - frameCount] - pitch[lastIndex]) <= AGREEMENT_SEMITONES
    ) {
        frameCount++;
    }
    return frameCount;
}

/** Leaves out the lowest and the highest fifth, where an attack's frames lie. */
function computeTrimmedMean(values: Float32Array): number {
    const trimCount = Math.round(values.length / 5);
    const keptValues = values
        .slice()
        .sort()
        .subarray(trimCount, values.length - trimCount);
    return keptValues.reduce((sum, value) => sum + value) / keptValues.length;
}

/** Returns the pitch of the newest confirmed run of frames, or null without one. */
function findSmoothedPitch(pitch: Float32Array): number | null {
    for (let lastIndex = pitch.length - 1; lastIndex >= 0; lastIndex--) {
        if (pitch[lastIndex] === 0) continue;
        const frameCount = countAgreeingFrames(pitch, lastIndex);
        if (frameCount >= CONFIRMATION_FRAME_COUNT) {
            return computeTrimmedMean(pitch.subarray(lastIndex + 1 - frameCount, lastIndex + 1));
        }
    }
    return null;
}

function isWithinHysteresis(pitch: number, { lowerBound, upperBound }: Target): boolean {
    return pitch > lowerBound - NOTE_HYSTERESIS_SEMITONES && pitch < upperBound + NOTE_HYSTERESIS_SEMITONES;
}

/** Returns null without a note, and `previous` itself when nothing visible has changed. */
export function computeReading({ gradedPitch, tuning }: GradedFrames, previous: TunerReading | null): TunerReading | null {
    const pitch = findSmoothedPitch(gradedPitch);
    if (pitch === null) return null;

    const target = previous !== null && isWithinHysteresis(pitch, previous.target) ? previous.target : findTarget(pitch, tuning);
    // Rounded as it is shown, so that "+5.0" is never sharp at a tolerance of 5.
    const cents = Math.round((pitch - target.pitch) * CENTS_PER_SEMITONE * 10) / 10;
    if (previous?.target === target && Math.abs(cents - previous.cents) < DEADBAND_CENTS) return previous;
    return { target, pitch, cents, grade: gradeCents(cents, tuning.settings.pureToleranceCents) };
}
