import { getVoicedMs } from '../analysis/gradeTotals';
import { countFrames } from '../dsp/frames';
import type { FileDirectory } from '../services/fileStorage';
import { yieldToEventLoop } from '../services/scheduling';
import { ignoreWriteFailure } from './fileAccess';
import { getFrameFileSize } from './frameFile';
import { readStoredFrames } from './frameLoader';
import { DEFAULT_SETTINGS } from './settings';
import { readSummary } from './summaryFile';
import { computeTakeDurationMs, createUnfinishedTake, type Take } from './take';
import type { TakeContext } from './takeContext';
import { deleteTake } from './takeEdits';
import { countTakeSamples, listTakeIds } from './takeFiles';
import { AUDIO_EXTENSION, getAudioPath, getFramesPath, TOMBSTONE_EXTENSION } from './takePaths';
import { readTakeRecordIds } from './takeRecords';
import { repairWavHeader } from './wavFile';

const RECOVERED_TAKE_NAME = 'Recovered take';

/** Checking an intact take makes about 20 synchronous file calls. */
const INTACT_TAKES_PER_STEP = 5;

/** Returns the take that replaces a missing or invalid record until recovery has measured its audio. */
export function createFallbackTake(documents: FileDirectory, takeId: string): Take {
    return createUnfinishedTake(takeId, RECOVERED_TAKE_NAME, { ...DEFAULT_SETTINGS, ...readSummary(documents, takeId)?.tuning });
}

async function finishInterruptedDeletes(context: TakeContext): Promise<void> {
    const takeIds = listTakeIds(context.fileStorage.documents, TOMBSTONE_EXTENSION);
    await Promise.all(takeIds.map((takeId) => deleteTake(context, takeId)));
}

function addOrphanedTakes({ fileStorage: { documents }, keyValueStorage, index }: TakeContext): Promise<void> {
    return index.enqueueTask(async () => {
        const recordIds = await readTakeRecordIds(keyValueStorage);
        const orphanIds = listTakeIds(documents, AUDIO_EXTENSION).filter((takeId) => !recordIds.has(takeId));
        if (orphanIds.length > 0) index.addTakes(orphanIds.map((takeId) => createFallbackTake(documents, takeId)));
    });
}

/** Starts from the take's latest state, so that a rename, re-grade or delete during recovery stands. */
function updateTake({ index }: TakeContext, takeId: string, update: (take: Take) => Take | Promise<Take>): Promise<void> {
    return index.enqueueTask(async () => {
        const take = index.findTake(takeId);
        if (take !== undefined) await index.saveDerivedTake(await update(take));
    });
}

async function markCorrupt(context: TakeContext, take: Take): Promise<void> {
    if (take.status !== 'CORRUPT') await updateTake(context, take.id, (latestTake) => ({ ...latestTake, status: 'CORRUPT' }));
}

/** Also rebuilds a missing, invalid or stale summary. */
async function verifyTake({ fileStorage: { documents }, grader }: TakeContext, take: Take, sampleCount: number): Promise<boolean> {
    return (
        take.status === 'SAVED' &&
        take.durationMs === computeTakeDurationMs(sampleCount) &&
        (documents.getFileSize(getFramesPath(take.id)) ?? 0) >= getFrameFileSize(countFrames(sampleCount)) &&
        getVoicedMs(take.gradeTotals) === getVoicedMs((await grader.loadGrades(take)).gradeTotals)
    );
}

async function rebuildTake(context: TakeContext, take: Take, sampleCount: number): Promise<void> {
    const { loadFrames, grader } = context;
    const durationMs = computeTakeDurationMs(sampleCount);
    await yieldToEventLoop();
    await loadFrames(take);
    await yieldToEventLoop();
    // Grading here keeps the queue free. The grading below then reads the cached summary, unless the tuning has changed.
    await grader.loadGrades({ ...take, durationMs });
    await updateTake(context, take.id, async (latestTake) => ({
        ...latestTake,
        ...(await grader.loadGrades({ ...latestTake, durationMs })),
        durationMs,
        status: 'SAVED',
        isRecovered: take.isRecovered || take.status !== 'SAVED',
    }));
}

async function recoverTake(context: TakeContext, takeId: string): Promise<void> {
    const take = context.index.findTake(takeId);
    if (take === undefined) return;

    const { documents } = context.fileStorage;
    ignoreWriteFailure(() => repairWavHeader(documents, getAudioPath(take.id)));
    const sampleCount = countTakeSamples(documents, take.id);
    if (sampleCount === 0) {
        const canOpenWithoutAudio = take.status === 'SAVED' && readStoredFrames(documents, take.id) !== null;
        if (!canOpenWithoutAudio) await markCorrupt(context, take);
    } else if (!(await verifyTake(context, take, sampleCount))) {
        await rebuildTake(context, take, sampleCount);
    }
}

/** Makes the listed takes agree with the files. Never rejects: each launch repeats whatever failed, also for `CORRUPT` takes. */
export async function recoverTakes(context: TakeContext): Promise<void> {
    await finishInterruptedDeletes(context).catch(() => undefined);
    await addOrphanedTakes(context).catch(() => undefined);

    const takes = context.index.listTakes();
    for (const take of takes.filter(({ status }) => status === 'RECORDING')) {
        await recoverTake(context, take.id).catch(() => markCorrupt(context, take));
    }
    for (const [takeIndex, take] of takes.filter(({ status }) => status !== 'RECORDING').entries()) {
        await recoverTake(context, take.id).catch(() => undefined);
        if ((takeIndex + 1) % INTACT_TAKES_PER_STEP === 0) await yieldToEventLoop();
    }
}
