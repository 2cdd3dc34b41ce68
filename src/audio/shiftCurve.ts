import type { GradedFrames } from '../analysis/gradedFrames';
import { HOP_SIZE, UNVOICED_HZ, WINDOW_SIZE } from '../dsp/frames';
import { CENTS_PER_SEMITONE } from '../music/pitch';
import { findHeldNotes, type HeldNote } from './heldNotes';

/**
 * The windows of the voiced frames on either side cover every sample of this many unvoiced frames. The shift continues through
 * such a dropout, which would otherwise sound as a blip at the played pitch.
 */
const MAXIMUM_DROPOUT_FRAMES = WINDOW_SIZE / HOP_SIZE - 1;

/** The detector's windows overlap, so a played pitch cannot put one frame this far beyond both of its neighbours. */
const OUTLIER_CENTS = 15;

/** The shift equals `-frames.cents`, except in a frame that strayed into the range of an adjacent target. */
function fillHeldNote(shiftCents: Float32Array, gradedPitch: Float32Array, { startIndex, endIndex, targetPitch }: HeldNote): void {
    for (let index = startIndex; index < endIndex; index++) {
        shiftCents[index] = (targetPitch - gradedPitch[index]) * CENTS_PER_SEMITONE;
    }
}

function replaceOutliers(shiftCents: Float32Array, { startIndex, endIndex }: HeldNote): void {
    for (let index = startIndex + 1; index < endIndex - 1; index++) {
        const rise = shiftCents[index] - shiftCents[index - 1];
        const fall = shiftCents[index] - shiftCents[index + 1];
        const isOutlier = (rise > OUTLIER_CENTS && fall > OUTLIER_CENTS) || (rise < -OUTLIER_CENTS && fall < -OUTLIER_CENTS);
        if (isOutlier) shiftCents[index] -= (rise + fall) / 2;
    }
}

/** Walks from `fromIndex` to `toIndex`, and returns the last voiced frame before a rest. */
function findLastVoicedIndex(freqHz: Float32Array, fromIndex: number, toIndex: number): number {
    const indexStep = Math.sign(toIndex - fromIndex);
    let voicedIndex = fromIndex;
    let index = fromIndex;
    while (index !== toIndex && Math.abs(index - voicedIndex) <= MAXIMUM_DROPOUT_FRAMES) {
        index += indexStep;
        if (freqHz[index] !== UNVOICED_HZ) voicedIndex = index;
    }
    return voicedIndex;
}

/** Repeats the shift at `fromIndex` towards `toIndex`, up to the next rest. */
function extendShift(shiftCents: Float32Array, freqHz: Float32Array, fromIndex: number, toIndex: number): void {
    const limitIndex = findLastVoicedIndex(freqHz, fromIndex, toIndex);
    shiftCents.fill(shiftCents[fromIndex], Math.min(fromIndex, limitIndex), Math.max(fromIndex, limitIndex) + 1);
}

/** Fills the frames between `fromIndex`, the last of one note, and `toIndex`, the first of the next. */
function fillTransition(shiftCents: Float32Array, freqHz: Float32Array, fromIndex: number, toIndex: number): void {
    const isSlurred = findLastVoicedIndex(freqHz, fromIndex, toIndex) === toIndex;
    if (isSlurred) {
        const centsPerFrame = (shiftCents[toIndex] - shiftCents[fromIndex]) / (toIndex - fromIndex);
        for (let index = fromIndex + 1; index < toIndex; index++) shiftCents[index] = shiftCents[index - 1] + centsPerFrame;
    } else {
        extendShift(shiftCents, freqHz, fromIndex, toIndex);
        extendShift(shiftCents, freqHz, toIndex, fromIndex);
    }
}

/**
 * Returns `ShiftTrack.shiftCents`: `-frames.cents` within held notes, and NaN in rests. Between notes the shift is interpolated,
 * because `frames.cents` changes sign halfway through a glide, and following it would turn the glide into a step.
 */
export function computeShiftCents(frames: GradedFrames): Float32Array {
    const { freqHz, gradedPitch } = frames;
    const shiftCents = new Float32Array(freqHz.length).fill(NaN);
    const notes = findHeldNotes(frames);
    if (notes.length === 0) return shiftCents;

    for (const note of notes) {
        fillHeldNote(shiftCents, gradedPitch, note);
        replaceOutliers(shiftCents, note);
    }

    extendShift(shiftCents, freqHz, notes[0].startIndex, 0);
    for (let index = 1; index < notes.length; index++) {
        fillTransition(shiftCents, freqHz, notes[index - 1].endIndex - 1, notes[index].startIndex);
    }
    extendShift(shiftCents, freqHz, notes[notes.length - 1].endIndex - 1, freqHz.length - 1);
    return shiftCents;
}
