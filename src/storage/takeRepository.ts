import type { NoteBin } from '../analysis/histogram';
import type { MeasuredFrames } from '../dsp/frames';
import type { TuningSettings } from '../music/tuning';
import type { Unsubscribe } from '../services/emitter';
import { createTaskQueue } from '../services/taskQueue';
import { createFallbackTake, recoverTakes } from './recovery';
import type { Settings } from './settings';
import type { Take } from './take';
import { createTakeContext, type StorageServices } from './takeContext';
import { deleteTake, regradeTake, renameTake } from './takeEdits';
import { countTakeBytes, countTakeSamples } from './takeFiles';
import type { TakeChange } from './takeIndex';
import { readTakeRecords } from './takeRecords';
import { beginTake, type TakeWriter } from './takeWriter';

export type { TakeWriter };

export interface TakeRepository {
    /** Returns the takes in no particular order, without the one being recorded. Those in `RECORDING` await recovery. */
    loadTakes(): Promise<Take[]>;
    /** Repairs the loaded takes and lists audio that has no record, in short steps. Never rejects. */
    recoverTakes(): Promise<void>;
    beginTake(settings: Settings): Promise<TakeWriter>;
    /** Trims `name`. Rejects an invalid one with the message of `validateTakeName`. */
    renameTake(takeId: string, name: string): Promise<void>;
    /**
     * Reports the new tuning to listeners before it returns, and the new grades once they are saved. A call that a later one
     * supersedes resolves without saving. On a failure it reports the saved tuning again, and rejects.
     */
    regradeTake(takeId: string, tuningOverride: TuningSettings | null): Promise<void>;
    deleteTake(takeId: string): Promise<void>;
    /** Rebuilds a missing, truncated or invalid sidecar from the audio. Rejects when neither is readable. */
    loadFrames(take: Take): Promise<MeasuredFrames>;
    /** Returns the bins for the take's current tuning, from memory or its summary file where possible. */
    loadNoteBins(take: Take): Promise<NoteBin[]>;
    hasAudio(take: Take): boolean;
    getTakeBytes(take: Take): number;
    onChange(listener: (change: TakeChange) => void): Unsubscribe;
}

export function createTakeRepository(services: StorageServices, createId: () => string): TakeRepository {
    const context = createTakeContext(services);
    const { keyValueStorage, index, openTakeIds } = context;
    const { documents } = context.fileStorage;
    const enqueueRecovery = createTaskQueue();
    /** Keyed by identity: a changed take is a new object, and only that one is measured again. */
    const byteCountsByTake = new WeakMap<Take, number>();

    async function loadTakes(): Promise<Take[]> {
        const takes = await readTakeRecords(keyValueStorage, (takeId) => createFallbackTake(documents, takeId));
        return index.addTakes(takes.filter((take) => !openTakeIds.has(take.id)));
    }

    function getTakeBytes(take: Take): number {
        const byteCount = byteCountsByTake.get(take) ?? countTakeBytes(documents, take.id);
        byteCountsByTake.set(take, byteCount);
        return byteCount;
    }

    return {
        loadTakes: () => index.enqueueTask(loadTakes),
        recoverTakes: () => enqueueRecovery(() => recoverTakes(context)),
        beginTake: (settings) => beginTake(context, createId(), settings),
        renameTake: (takeId, name) => renameTake(context, takeId, name),
        regradeTake: (takeId, tuningOverride) => regradeTake(context, takeId, tuningOverride),
        deleteTake: (takeId) => deleteTake(context, takeId),
        loadFrames: context.loadFrames,
        loadNoteBins: context.grader.loadNoteBins,
        hasAudio: (take) => countTakeSamples(documents, take.id) > 0,
        getTakeBytes,
        onChange: index.onChange,
    };
}
