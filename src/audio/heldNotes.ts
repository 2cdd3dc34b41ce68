import type { GradedFrames } from '../analysis/gradedFrames';
import { VIBRATO_WINDOW_FRAMES } from '../analysis/vibrato';
import { findTarget } from '../music/tuning';

/** The voiced frames [`startIndex`, `endIndex`). */
interface FrameRange {
    startIndex: number;
    endIndex: number;
}

/** A note without the glides into and out of it. */
export interface HeldNote extends FrameRange {
    targetPitch: number;
}

/** A note with its glides. */
interface Run extends FrameRange {
    meanPitch: number;
}

/** 35 ms. Anything shorter is a detector error or part of a note change. */
const MINIMUM_NOTE_FRAMES = 3;

/** Adjacent runs with closer means are one note that strays across the midpoint of two targets, unless a step separates them. */
const MINIMUM_INTERVAL_SEMITONES = 0.5;

/** A step moves the pitch this far between `STEP_RADIUS_FRAMES` before a boundary and as many after it. */
const MINIMUM_STEP_SEMITONES = 0.25;
const STEP_RADIUS_FRAMES = 2;

/** 116 ms. Vibrato crosses a boundary as fast as a step does, but returns within half a cycle. */
const VIBRATO_PEAK_FRAMES = 10;

/**
 * A frame near the edge of a run is part of a glide when it is this much closer to the adjacent note than the frame one vibrato
 * cycle further inside the run.
 */
const GLIDE_THRESHOLD_SEMITONES = 0.15;

function getLength({ startIndex, endIndex }: FrameRange): number {
    return endIndex - startIndex;
}

/** Returns the frames from `startIndex` that share its target. In a rest, `meanPitch` is 0. */
function readRun({ gradedPitch, noteIndex }: GradedFrames, startIndex: number): Run {
    const frameCount = noteIndex.length;
    const runNoteIndex = noteIndex[startIndex];
    let endIndex = startIndex;
    let pitchSum = 0;
    for (; endIndex < frameCount && noteIndex[endIndex] === runNoteIndex; endIndex++) pitchSum += gradedPitch[endIndex];
    return { startIndex, endIndex, meanPitch: pitchSum / (endIndex - startIndex) };
}

function isSameNote(earlier: Run, later: Run, { pitch, tuning }: GradedFrames): boolean {
    const boundaryIndex = later.startIndex;
    if (earlier.endIndex !== boundaryIndex) return false;
    if (findTarget(earlier.meanPitch, tuning) === findTarget(later.meanPitch, tuning)) return true;
    if (Math.abs(later.meanPitch - earlier.meanPitch) >= MINIMUM_INTERVAL_SEMITONES) return false;
    if (Math.min(getLength(earlier), getLength(later)) < VIBRATO_PEAK_FRAMES) return true;
    return Math.abs(pitch[boundaryIndex + STEP_RADIUS_FRAMES] - pitch[boundaryIndex - STEP_RADIUS_FRAMES]) < MINIMUM_STEP_SEMITONES;
}

function mergeRuns(earlier: Run, later: Run): Run {
    const range = { startIndex: earlier.startIndex, endIndex: later.endIndex };
    const pitchSum = earlier.meanPitch * getLength(earlier) + later.meanPitch * getLength(later);
    return { ...range, meanPitch: pitchSum / getLength(range) };
}

function findRuns(frames: GradedFrames): Run[] {
    const runs: Run[] = [];
    let index = 0;
    while (index < frames.pitch.length) {
        const run = readRun(frames, index);
        const lastIndex = runs.length - 1;
        if (lastIndex >= 0 && isSameNote(runs[lastIndex], run, frames)) {
            runs[lastIndex] = mergeRuns(runs[lastIndex], run);
        } else if (run.meanPitch !== 0) {
            runs.push(run);
        }
        index = run.endIndex;
    }
    return runs;
}

/** Counts the glide's frames from `edgeIndex`, the first or last frame of `run`, inwards in steps of `indexStep`. */
function countGlideFrames(pitch: Float32Array, run: Run, edgeIndex: number, indexStep: 1 | -1): number {
    const outsidePitch = pitch[edgeIndex - indexStep] ?? 0;
    if (outsidePitch === 0) return 0;
    const direction = Math.sign(outsidePitch - run.meanPitch);
    const middleOffset = getLength(run) >> 1;
    for (let offset = 0; offset < middleOffset; offset++) {
        const innerOffset = Math.min(offset + VIBRATO_WINDOW_FRAMES, middleOffset);
        const interval = pitch[edgeIndex + offset * indexStep] - pitch[edgeIndex + innerOffset * indexStep];
        if (interval * direction <= GLIDE_THRESHOLD_SEMITONES) return offset;
    }
    return middleOffset;
}

/** Returns the notes that Retune corrects, in order. Glides, the notes that they pass, and outliers lie between them. */
export function findHeldNotes(frames: GradedFrames): HeldNote[] {
    return findRuns(frames).flatMap((run) => {
        const note = {
            startIndex: run.startIndex + countGlideFrames(frames.pitch, run, run.startIndex, 1),
            endIndex: run.endIndex - countGlideFrames(frames.pitch, run, run.endIndex - 1, -1),
            targetPitch: findTarget(run.meanPitch, frames.tuning).pitch,
        };
        const isMostlyGlide = getLength(note) < getLength(run) / 2;
        return isMostlyGlide || getLength(note) < MINIMUM_NOTE_FRAMES ? [] : [note];
    });
}
