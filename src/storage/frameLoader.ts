import { createPitchDetector } from '../dsp/detector/pitchDetector';
import { convertMsToSamples, countFrames, HOP_SIZE, type MeasuredFrames } from '../dsp/frames';
import type { FileDirectory } from '../services/fileStorage';
import { yieldToEventLoop } from '../services/scheduling';
import { ignoreWriteFailure, readFileBytes, runAndClose } from './fileAccess';
import { decodeFrames, FrameFormatError, openFrameWriter } from './frameFile';
import { getDetectorOptions } from './settings';
import type { Take } from './take';
import { countTakeSamples } from './takeFiles';
import { getAudioPath, getFramesPath } from './takePaths';
import { openWavReader } from './wavFile';

/** About 16 ms of detection on Hermes. */
const DETECTION_STEP_SAMPLES = 32 * HOP_SIZE;

export type FrameLoader = (take: Take) => Promise<MeasuredFrames>;

/** Returns null if the sidecar is missing or invalid. */
export function readStoredFrames(documents: FileDirectory, takeId: string): MeasuredFrames | null {
    try {
        return decodeFrames(readFileBytes(documents, getFramesPath(takeId)));
    } catch (error) {
        if (error instanceof FrameFormatError) return null;
        throw error;
    }
}

function sliceFrames({ freqHz, rmsDb }: MeasuredFrames, startIndex: number, endIndex?: number): MeasuredFrames {
    return { freqHz: freqHz.subarray(startIndex, endIndex), rmsDb: rmsDb.subarray(startIndex, endIndex) };
}

/** Returns the index in `destination` after the copied frames. */
function copyFrames(source: MeasuredFrames, destination: MeasuredFrames, startIndex: number): number {
    destination.freqHz.set(source.freqHz, startIndex);
    destination.rmsDb.set(source.rmsDb, startIndex);
    return startIndex + source.freqHz.length;
}

/** Fills `frames` from `startIndex`. Each step reopens the audio, so deleting the take rejects this at the next step. */
async function detectFrames(documents: FileDirectory, take: Take, frames: MeasuredFrames, startIndex: number): Promise<void> {
    const detector = createPitchDetector(getDetectorOptions(take.settingsSnapshot));
    const startSampleIndex = startIndex * HOP_SIZE;
    let frameIndex = startIndex;
    for (let sampleIndex = startSampleIndex; frameIndex < frames.freqHz.length; sampleIndex += DETECTION_STEP_SAMPLES) {
        if (sampleIndex > startSampleIndex) await yieldToEventLoop();
        const reader = openWavReader(documents, getAudioPath(take.id));
        const samples = runAndClose(reader, () => reader.readSamples(sampleIndex, DETECTION_STEP_SAMPLES));
        if (samples.length === 0) throw new RangeError(`Audio of take ${take.id} ends before sampleIndex ${sampleIndex}`);
        frameIndex = copyFrames(detector.processSamples(samples), frames, frameIndex);
    }
}

async function loadFrames(documents: FileDirectory, take: Take): Promise<MeasuredFrames> {
    const storedFrames = readStoredFrames(documents, take.id);
    const sampleCount = countTakeSamples(documents, take.id);
    if (sampleCount === 0) {
        if (storedFrames === null) throw new Error(`Take ${take.id} has neither readable audio nor a readable sidecar`);
        return storedFrames;
    }

    const frameCount = countFrames(sampleCount);
    if (storedFrames !== null && storedFrames.freqHz.length >= frameCount) {
        // Frames beyond the audio count until recovery has shortened the take, because a damaged header can understate the audio.
        return sliceFrames(storedFrames, 0, Math.max(frameCount, countFrames(convertMsToSamples(take.durationMs))));
    }

    const frames = { freqHz: new Float32Array(frameCount), rmsDb: new Float32Array(frameCount) };
    const storedFrameCount = storedFrames === null ? 0 : copyFrames(storedFrames, frames, 0);
    await detectFrames(documents, take, frames, storedFrameCount);
    if (documents.getFileSize(getAudioPath(take.id)) === null) throw new Error(`Take ${take.id} was deleted during detection`);
    ignoreWriteFailure(() => {
        const writer = openFrameWriter(documents, getFramesPath(take.id), storedFrameCount);
        runAndClose(writer, () => writer.appendFrames(sliceFrames(frames, storedFrameCount)));
    });
    return frames;
}

/** The loader completes a missing, truncated or invalid sidecar from the audio. Overlapping loads of a take share one result. */
export function createFrameLoader(documents: FileDirectory): FrameLoader {
    const pendingLoads = new Map<string, Promise<MeasuredFrames>>();
    return (take) => {
        const load = pendingLoads.get(take.id) ?? loadFrames(documents, take).finally(() => pendingLoads.delete(take.id));
        pendingLoads.set(take.id, load);
        return load;
    };
}
