import { getFrameIndex, type MeasuredFrames } from '../dsp/frames';
import type { Tuning } from '../music/tuning';
import { clampValue } from './clampValue';
import { type GradedFrames, gradeFrames, sliceGradedFrames } from './gradedFrames';
import { VIBRATO_WINDOW_FRAMES } from './vibrato';

/** Random access to the frames in [`getStartIndex()`, `getEndIndex()`). */
export interface FrameReader {
    getStartIndex(): number;
    getEndIndex(): number;
    readFrames(startIndex: number, endIndex: number): MeasuredFrames;
}

/** What the graph draws: the live history or a saved take. */
export interface FrameSource extends FrameReader {
    tuning: Tuning;
    readGradedFrames(startIndex: number, endIndex: number): GradedFrames;
}

export function createTakeSource(frames: GradedFrames): FrameSource {
    const readFrames = (startIndex: number, endIndex: number): GradedFrames => sliceGradedFrames(frames, startIndex, endIndex);
    return {
        tuning: frames.tuning,
        getStartIndex: () => 0,
        getEndIndex: () => frames.freqHz.length,
        readFrames,
        readGradedFrames: readFrames,
    };
}

/** Grades `history` from `firstIndex` onwards as it is read, so a change of tuning costs only what is in view. */
export function createLiveSource(history: FrameReader, tuning: Tuning, firstIndex: number = 0): FrameSource {
    const getStartIndex = (): number => clampValue(firstIndex, history.getStartIndex(), history.getEndIndex());
    return {
        tuning,
        getStartIndex,
        getEndIndex: () => history.getEndIndex(),
        readFrames: (startIndex, endIndex) => history.readFrames(startIndex, endIndex),
        readGradedFrames: (startIndex, endIndex) => {
            const contextCount = tuning.settings.allowVibrato ? VIBRATO_WINDOW_FRAMES : 0;
            const contextStart = Math.max(getStartIndex(), startIndex - contextCount);
            const contextEnd = Math.min(history.getEndIndex(), endIndex + contextCount);
            const frames = gradeFrames(history.readFrames(contextStart, contextEnd), tuning);
            return sliceGradedFrames(frames, startIndex - contextStart, endIndex - contextStart);
        },
    };
}

/** Returns the index of the frame at `timeMs`, limited to the reader's start and end indexes. */
export function findReadableIndex(reader: FrameReader, timeMs: number): number {
    return clampValue(getFrameIndex(timeMs), reader.getStartIndex(), reader.getEndIndex());
}
