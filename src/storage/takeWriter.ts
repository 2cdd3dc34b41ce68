import type { MeasuredFrames } from '../dsp/frames';
import { ignoreWriteFailure, runOrClose } from './fileAccess';
import { openFrameWriter } from './frameFile';
import type { Settings } from './settings';
import { computeTakeDurationMs, createUnfinishedTake, type Take } from './take';
import type { TakeContext } from './takeContext';
import { reserveTakeName } from './takeCounter';
import { deleteTake } from './takeEdits';
import { getAudioPath, getFramesPath } from './takePaths';
import { writeTakeRecord } from './takeRecords';
import { createWavWriter } from './wavFile';

export interface TakeWriter {
    take: Take;
    /** Throws on a failed write. `finish` then saves the audio that was written. */
    append(samples: Float32Array, frames: MeasuredFrames): void;
    /** Closes the files before its first await, and lists the take. Never rejects: recovery repeats any write that fails. */
    finish(): Promise<Take>;
    discard(): Promise<void>;
}

function openTakeWriter(context: TakeContext, take: Take): TakeWriter {
    const { fileStorage, index, grader, openTakeIds } = context;
    const wavWriter = createWavWriter(fileStorage.documents, getAudioPath(take.id));
    const frameWriter = runOrClose(wavWriter, () => openFrameWriter(fileStorage.documents, getFramesPath(take.id)));
    let sampleCount = 0;

    function appendChunk(samples: Float32Array, frames: MeasuredFrames): void {
        // The audio goes first, because the frames can be detected from it again.
        wavWriter.appendSamples(samples);
        sampleCount += samples.length;
        frameWriter.appendFrames(frames);
    }

    function closeFiles(): void {
        ignoreWriteFailure(() => wavWriter.close());
        ignoreWriteFailure(() => frameWriter.close());
    }

    async function finishTake(): Promise<Take> {
        closeFiles();
        const ungradedTake: Take = { ...take, durationMs: computeTakeDurationMs(sampleCount), status: 'SAVED' };
        // If the frames cannot be read back, recovery grades the take at the next launch.
        const grades = await grader.loadGrades(ungradedTake).catch(() => null);
        const savedTake = { ...ungradedTake, ...grades };
        await index.enqueueTask(() => index.saveDerivedTake(savedTake));
        openTakeIds.delete(take.id);
        return savedTake;
    }

    function discardOpenTake(): Promise<void> {
        closeFiles();
        return discardTake(context, take.id);
    }

    return { take, append: appendChunk, finish: finishTake, discard: discardOpenTake };
}

async function discardTake(context: TakeContext, takeId: string): Promise<void> {
    await deleteTake(context, takeId);
    context.openTakeIds.delete(takeId);
}

/** Writes the record before the files, so that audio always has its name and settings after a crash. */
export async function beginTake(context: TakeContext, takeId: string, settings: Settings): Promise<TakeWriter> {
    const { keyValueStorage, index, openTakeIds } = context;
    const take = await index.enqueueTask(async () => {
        const unfinishedTake = createUnfinishedTake(takeId, await reserveTakeName(keyValueStorage, index.listTakes()), settings);
        await writeTakeRecord(keyValueStorage, unfinishedTake);
        openTakeIds.add(takeId);
        return unfinishedTake;
    });
    try {
        return openTakeWriter(context, take);
    } catch (error) {
        await discardTake(context, takeId);
        throw error;
    }
}
