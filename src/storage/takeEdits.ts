import { isSameTuning, pickTuningSettings, type TuningSettings } from '../music/tuning';
import { yieldToEventLoop } from '../services/scheduling';
import { getTakeTuningSettings, type Take } from './take';
import type { TakeContext } from './takeContext';
import { deleteRetunedFiles, deleteTakeFiles } from './takeFiles';
import type { TakeIndex } from './takeIndex';
import { validateTakeName } from './takeName';

function getTake(index: TakeIndex, takeId: string): Take {
    const take = index.findTake(takeId);
    if (take === undefined) throw new Error(`No take has takeId ${takeId}`);
    return take;
}

export async function renameTake({ index }: TakeContext, takeId: string, name: string): Promise<void> {
    const result = validateTakeName(name);
    if ('errorMessage' in result) throw new Error(result.errorMessage);
    await index.enqueueTask(() => index.saveTake({ ...getTake(index, takeId), name: result.name }));
}

export async function regradeTake(context: TakeContext, takeId: string, tuning: TuningSettings | null): Promise<void> {
    const { fileStorage, index, grader } = context;
    const take = getTake(index, takeId);
    const changes = {
        tuningOverride: tuning === null || isSameTuning(tuning, take.settingsSnapshot) ? null : pickTuningSettings(tuning),
    };
    const isObsolete = (): boolean => index.getPendingChanges(takeId) !== changes || index.findTake(takeId) === undefined;

    if (!isSameTuning(tuning ?? take.settingsSnapshot, getTakeTuningSettings(take))) deleteRetunedFiles(fileStorage.cache, takeId);
    index.setPendingChanges(takeId, changes);
    try {
        // The screen draws the new tuning first.
        await yieldToEventLoop();
        if (isObsolete()) return;
        const grades = await grader.loadGrades({ ...take, ...changes });
        await index.enqueueTask(async () => {
            if (!isObsolete()) await index.saveTake({ ...getTake(index, takeId), ...changes, ...grades });
        });
    } catch (error) {
        if (!isObsolete()) throw error;
    } finally {
        if (index.getPendingChanges(takeId) === changes) index.clearPendingChanges(takeId);
    }
}

/** Deletes the files first: on a full disk, removing the record needs the space that they free. */
export function deleteTake({ fileStorage, index }: TakeContext, takeId: string): Promise<void> {
    return index.enqueueTask(() => {
        deleteTakeFiles(fileStorage, takeId);
        return index.removeTake(takeId);
    });
}
