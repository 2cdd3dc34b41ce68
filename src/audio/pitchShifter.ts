import type { GradedFrames } from '../analysis/gradedFrames';
import { shiftPcm } from '../dsp/shifter/shiftPcm';
import type { FileStorage } from '../services/fileStorage';
import { yieldToEventLoop } from '../services/scheduling';
import type { Take } from '../storage/take';
import { createWavWriter, openWavReader, type WavReader, type WavWriter } from '../storage/wavFile';
import { getPartialRetunedPath, getRetunedPath } from './retunedPaths';
import { computeShiftCents } from './shiftCurve';

export interface RenderOptions {
    /** Receives increasing fractions, ending with 1. */
    onProgress?: (fraction: number) => void;
    signal?: AbortSignal;
}

export interface PitchShifter {
    /** Resolves with the path of a complete WAV in `FileStorage.cache`. A failed or aborted render rejects and leaves no file. */
    render(take: Pick<Take, 'id' | 'audioUri'>, frames: GradedFrames, options?: RenderOptions): Promise<string>;
}

/** 0.37 s of audio, which Hermes shifts in about 3 ms. */
export const BLOCKS_PER_CHUNK = 64;

/** A yield can cost a whole display frame, so a step renders chunks for this long before it yields. */
const STEP_DURATION_MS = 18;

async function writeShiftedAudio(
    reader: WavReader,
    writer: WavWriter,
    frames: GradedFrames,
    options: RenderOptions
): Promise<void> {
    const track = { freqHz: frames.freqHz, shiftCents: computeShiftCents(frames) };
    let writtenCount = 0;
    let stepEndMs = -Infinity;
    for (const chunk of shiftPcm(reader, track, BLOCKS_PER_CHUNK)) {
        if (Date.now() >= stepEndMs) {
            options.onProgress?.(writtenCount / reader.sampleCount);
            await yieldToEventLoop();
            // React Native's AbortSignal has neither `throwIfAborted` nor `reason`.
            if (options.signal?.aborted) throw new Error('Render aborted by options.signal');
            stepEndMs = Date.now() + STEP_DURATION_MS;
        }
        writer.appendPcm(chunk);
        writtenCount += chunk.length;
    }
    options.onProgress?.(1);
}

export function createPitchShifter({ documents, cache }: FileStorage): PitchShifter {
    let renderCount = 0;
    return {
        render: async (take, frames, options = {}) => {
            const partialPath = getPartialRetunedPath(take.id, renderCount++);
            const reader = openWavReader(documents, take.audioUri);
            try {
                const writer = createWavWriter(cache, partialPath);
                await writeShiftedAudio(reader, writer, frames, options).finally(() => writer.close());
                const path = getRetunedPath(take.id, frames.tuning.settings);
                cache.moveFile(partialPath, path);
                return path;
            } finally {
                reader.close();
                cache.deleteFile(partialPath);
            }
        },
    };
}
