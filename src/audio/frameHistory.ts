import { FRAME_INTERVAL_MS, type MeasuredFrames } from '../dsp/frames';

const FRAMES_PER_MINUTE = Math.ceil(60_000 / FRAME_INTERVAL_MS);
/** The longest take, so that Record can scroll back to its start. */
const RETAINED_FRAME_COUNT = 10 * FRAMES_PER_MINUTE;
/** Spare capacity, so that the retained frames are copied only once a minute. */
const SPARE_FRAME_COUNT = FRAMES_PER_MINUTE;

/** The live frames of at least the last 10 minutes. A frame keeps its index, and indexes only grow. */
export interface FrameHistory {
    append(frames: MeasuredFrames): void;
    /** Returns the index of the oldest retained frame. */
    getStartIndex(): number;
    /** Returns the index after the newest frame. */
    getEndIndex(): number;
    /** Returns views that later appends do not change. Both indexes are within [`getStartIndex()`, `getEndIndex()`]. */
    readFrames(startIndex: number, endIndex: number): MeasuredFrames;
}

export function createFrameHistory(): FrameHistory {
    let freqHz = new Float32Array(0);
    let rmsDb = new Float32Array(0);
    let startIndex = 0;
    let endIndex = 0;

    function readFrames(readStartIndex: number, readEndIndex: number): MeasuredFrames {
        return {
            freqHz: freqHz.subarray(readStartIndex - startIndex, readEndIndex - startIndex),
            rmsDb: rmsDb.subarray(readStartIndex - startIndex, readEndIndex - startIndex),
        };
    }

    function writeFrames(frames: MeasuredFrames, index: number): void {
        freqHz.set(frames.freqHz, index - startIndex);
        rmsDb.set(frames.rmsDb, index - startIndex);
    }

    function reallocateArrays(addedFrameCount: number): void {
        const retainedCount = Math.min(endIndex - startIndex, RETAINED_FRAME_COUNT);
        const retainedFrames = readFrames(endIndex - retainedCount, endIndex);
        const capacity = retainedCount + addedFrameCount + SPARE_FRAME_COUNT;
        freqHz = new Float32Array(capacity);
        rmsDb = new Float32Array(capacity);
        startIndex = endIndex - retainedCount;
        writeFrames(retainedFrames, startIndex);
    }

    function appendFrames(frames: MeasuredFrames): void {
        const frameCount = frames.freqHz.length;
        if (endIndex - startIndex + frameCount > freqHz.length) {
            reallocateArrays(frameCount);
        }
        writeFrames(frames, endIndex);
        endIndex += frameCount;
    }

    return { append: appendFrames, getStartIndex: () => startIndex, getEndIndex: () => endIndex, readFrames };
}
