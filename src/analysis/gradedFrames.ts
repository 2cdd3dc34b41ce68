import { type MeasuredFrames, UNVOICED_HZ } from '../dsp/frames';
import { getGradeIndex } from '../music/grades';
import { CENTS_PER_SEMITONE, convertHzToPitch } from '../music/pitch';
import { findTarget, type Tuning } from '../music/tuning';
import { averageVibrato } from './vibrato';

/** Measurements with their grades. The derived arrays hold 0 where `freqHz` is `UNVOICED_HZ`. */
export interface GradedFrames extends MeasuredFrames {
    tuning: Tuning;
    /** As played, vibrato included. */
    pitch: Float32Array;
    /** `pitch`, averaged within each note when the tuning allows vibrato. */
    gradedPitch: Float32Array;
    /** The target, in concert pitch. */
    noteIndex: Uint8Array;
    /** Distance of `gradedPitch` from the target. */
    cents: Float32Array;
    /** Index into `GRADES`. */
    gradeIndex: Uint8Array;
}

function convertFramesToPitch(freqHz: Float32Array): Float32Array {
    const frameCount = freqHz.length;
    const pitch = new Float32Array(frameCount);
    for (let index = 0; index < frameCount; index++) {
        const frequencyHz = freqHz[index];
        if (frequencyHz !== UNVOICED_HZ) pitch[index] = convertHzToPitch(frequencyHz);
    }
    return pitch;
}

/** The one grading path: the live view, Analysis, Histogram, Progress and Retune all read its result. */
export function gradeFrames({ freqHz, rmsDb }: MeasuredFrames, tuning: Tuning): GradedFrames {
    const { allowVibrato, pureToleranceCents } = tuning.settings;
    const frameCount = freqHz.length;
    const pitch = convertFramesToPitch(freqHz);
    const gradedPitch = allowVibrato ? averageVibrato(pitch, tuning) : pitch;
    const noteIndex = new Uint8Array(frameCount);
    const cents = new Float32Array(frameCount);
    const gradeIndex = new Uint8Array(frameCount);

    let target = tuning.targets[0];
    for (let index = 0; index < frameCount; index++) {
        const framePitch = gradedPitch[index];
        if (framePitch === 0) continue;
        // Most frames have the previous frame's target, which saves the search.
        if (framePitch <= target.lowerBound || framePitch > target.upperBound) target = findTarget(framePitch, tuning);
        const frameCents = (framePitch - target.pitch) * CENTS_PER_SEMITONE;
        noteIndex[index] = target.noteIndex;
        cents[index] = frameCents;
        gradeIndex[index] = getGradeIndex(frameCents, pureToleranceCents);
    }
    return { tuning, freqHz, rmsDb, pitch, gradedPitch, noteIndex, cents, gradeIndex };
}

/** Returns views of the frames in [`startIndex`, `endIndex`), without copying. */
export function sliceGradedFrames(frames: GradedFrames, startIndex: number, endIndex: number): GradedFrames {
    return {
        tuning: frames.tuning,
        freqHz: frames.freqHz.subarray(startIndex, endIndex),
        rmsDb: frames.rmsDb.subarray(startIndex, endIndex),
        pitch: frames.pitch.subarray(startIndex, endIndex),
        gradedPitch: frames.gradedPitch.subarray(startIndex, endIndex),
        noteIndex: frames.noteIndex.subarray(startIndex, endIndex),
        cents: frames.cents.subarray(startIndex, endIndex),
        gradeIndex: frames.gradeIndex.subarray(startIndex, endIndex),
    };
}
