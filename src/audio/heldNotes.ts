import type { GradedFrames } from '../analysis/gradedFrames';
import { VIBRATO_WINDOW_FRAMES } from '../analysis/vibrato';
import { findTarget } from '../music/tuning';

/** The voiced frames [`startIndex`, `endIndex`), in which the player aims at the target `noteIndex`. */
export interface HeldNote {
    startIndex: number;
    endIndex: number;
    noteIndex: number;
}

/** A held note before its glides are trimmed. */
interface Run extends HeldNote {
    meanPitch: number;
}

/** 35 ms. Anything shorter is a detector error or part of a note change. */
const MINIMUM_NOTE_FRAMES = 3;

/** Adjacent runs that are closer than this are one note near the midpoint of two targets, and not two notes. */
const MINIMUM_INTERVAL_SEMITONES = 0.25;

/** A run shorter than half a vibrato cycle (116 ms) must be further from its neighbour to be a note of its own. */
const SHORT_RUN_FRAMES = 10;
const MINIMUM_SHORT_RUN_INTERVAL_SEMITONES = 0.5;

/**
 * A frame near the edge of a run is part of a glide when it is this much closer to the adjacent note than the frame one vibrato
 * cycle further inside the run.
 */
const GLIDE_THRESHOLD_SEMITONES = 0.15;

function getLength({ startIndex, endIndex }: HeldNote): number {
    return endIndex - startIndex;
}

/** Returns the frames from `startIndex` that share its target. In a rest, `meanPitch` is 0. */
function readRun({ pitch, noteIndex }: GradedFrames, startIndex: number): Run {
    const frameCount = pitch.length;
    const runNoteIndex = noteIndex[startIndex];
    let endIndex = startIndex;
    let pitchSum = 0;
    for (; endIndex < frameCount && noteIndex[endIndex] === runNoteIndex; endIndex++) pitchSum += pitch[endIndex];
    return { startIndex, endIndex, noteIndex: runNoteIndex, meanPitch: pitchSum / (endIndex - startIndex) };
}

function isSameNote(earlier: Run, later: Run): boolean {
    const hasShortRun = Math.min(getLength(earlier), getLength(later)) < SHORT_RUN_FRAMES;
    const minimumInterval = hasShortRun ? MINIMUM_SHORT_RUN_INTERVAL_SEMITONES : MINIMUM_INTERVAL_SEMITONES;
    return earlier.endIndex === later.startIndex && Math.abs(later.meanPitch - earlier.meanPitch) < minimumInterval;
}

function mergeRuns(earlier: Run, later: Run, { tuning }: GradedFrames): Run {
    const { startIndex } = earlier;
    const { endIndex } = later;
    const meanPitch = (earlier.meanPitch * getLength(earlier) + later.meanPitch * getLength(later)) / (endIndex - startIndex);
    return { startIndex, endIndex, meanPitch, noteIndex: findTarget(meanPitch, tuning).noteIndex };
}

function findRuns(frames: GradedFrames): Run[] {
    const runs: Run[] = [];
    let index = 0;
    while (index < frames.pitch.length) {
        const run = readRun(frames, index);
        const lastIndex = runs.length - 1;
        if (lastIndex >= 0 && isSameNote(runs[lastIndex], run)) {
            runs[lastIndex] = mergeRuns(runs[lastIndex], run, frames);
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
            noteIndex: run.noteIndex,
        };
        const isMostlyGlide = getLength(note) < getLength(run) / 2;
        return isMostlyGlide || getLength(note) < MINIMUM_NOTE_FRAMES ? [] : [note];
    });
}
