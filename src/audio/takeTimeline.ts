import { convertMsToSamples, convertSamplesToMs, countFrames, getFrameTimeMs, HOP_SIZE } from '../dsp/frames';
import { GATE_DB_BY_SENSITIVITY, type Settings } from '../storage/settings';
import type { CaptureChunk } from './samplePipeline';

export type TakeChunk = Pick<CaptureChunk, 'samples' | 'frames'>;

/** The range of the capture stream that one take covers. Its times come from the sample count. */
export interface TakeTimeline {
    /** The index of the take's frame 0 in the capture history. */
    startFrameIndex: number;
    /** Advances the timeline, and returns the part of `chunk` that is inside the take. */
    consumeChunk(chunk: CaptureChunk): TakeChunk;
    getElapsedMs(): number;
    /** Returns null when the silence timeout is off. */
    getSilenceRemainingMs(): number | null;
    isFull(): boolean;
}

/**
 * The take starts at the first hop boundary from `nextSampleIndex`. Its frames are then the ones that a detector would
 * compute from its audio alone, and the running detector can supply them.
 */
export function createTakeTimeline(nextSampleIndex: number, maximumDurationMs: number, settings: Settings): TakeTimeline {
    const startFrameIndex = Math.ceil(nextSampleIndex / HOP_SIZE);
    const maximumSampleCount = convertMsToSamples(maximumDurationMs);
    const maximumFrameCount = countFrames(maximumSampleCount);
    const gateDb = GATE_DB_BY_SENSITIVITY[settings.sensitivity];
    let sampleCount = 0;
    let lastSoundMs = 0;

    function consumeChunk(chunk: CaptureChunk): TakeChunk {
        const frameOffset = startFrameIndex - chunk.startFrameIndex;
        const samples = sliceRange(chunk.samples, startFrameIndex * HOP_SIZE - chunk.startSampleIndex, maximumSampleCount);
        const freqHz = sliceRange(chunk.frames.freqHz, frameOffset, maximumFrameCount);
        const rmsDb = sliceRange(chunk.frames.rmsDb, frameOffset, maximumFrameCount);
        for (let index = 0; index < rmsDb.length; index++) {
            if (rmsDb[index] >= gateDb) lastSoundMs = getFrameTimeMs(countFrames(sampleCount) + index);
        }
        sampleCount += samples.length;
        return { samples, frames: { freqHz, rmsDb } };
    }

    function getElapsedMs(): number {
        return convertSamplesToMs(sampleCount);
    }

    function getSilenceRemainingMs(): number | null {
        return settings.timeoutSec === null ? null : Math.max(0, lastSoundMs + settings.timeoutSec * 1000 - getElapsedMs());
    }

    return { startFrameIndex, consumeChunk, getElapsedMs, getSilenceRemainingMs, isFull: () => sampleCount === maximumSampleCount };
}

/** Returns the part of `values` inside [`startIndex`, `startIndex + length`). `startIndex` may be negative. */
function sliceRange(values: Float32Array, startIndex: number, length: number): Float32Array {
    return values.subarray(Math.max(0, startIndex), Math.max(0, startIndex + length));
}
