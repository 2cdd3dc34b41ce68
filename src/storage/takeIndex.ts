import { createEmitter, type Unsubscribe } from '../services/emitter';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { createTaskQueue, type EnqueueTask } from '../services/taskQueue';
import type { Take } from './take';
import { deleteTakeRecord, writeTakeRecord } from './takeRecords';

export type TakeChange = { type: 'LOADED'; takes: Take[] } | { type: 'STORED'; take: Take } | { type: 'REMOVED'; takeId: string };

export type PendingChanges = Pick<Take, 'tuningOverride'>;

/** The listed takes, in memory. A take that is being recorded is not among them. */
export interface TakeIndex {
    /** Every change of a record runs in this queue and starts from `findTake`, so that no change overwrites another. */
    enqueueTask: EnqueueTask;
    /** Returns the take without its pending changes. */
    findTake(takeId: string): Take | undefined;
    listTakes(): Take[];
    /** Keeps the listed version of a take that is listed already. Returns all takes. */
    addTakes(takes: readonly Take[]): Take[];
    /** Lists `take` once its record is written. Rejects, and changes nothing, when the write fails. */
    saveTake(take: Take): Promise<void>;
    /** Lists `take` even when the write fails. For a state that the next launch derives from the files again. */
    saveDerivedTake(take: Take): Promise<void>;
    removeTake(takeId: string): Promise<void>;
    /** Listeners see `changes` on the take from now until `clearPendingChanges`. They are not written. */
    setPendingChanges(takeId: string, changes: PendingChanges): void;
    getPendingChanges(takeId: string): PendingChanges | undefined;
    clearPendingChanges(takeId: string): void;
    onChange(listener: (change: TakeChange) => void): Unsubscribe;
}

export function createTakeIndex(keyValueStorage: KeyValueStorage): TakeIndex {
    const takesById = new Map<string, Take>();
    const pendingChangesByTakeId = new Map<string, PendingChanges>();
    const changeEmitter = createEmitter<TakeChange>();

    function listTakes(): Take[] {
        return Array.from(takesById.values());
    }

    function applyPendingChanges(take: Take): Take {
        const changes = pendingChangesByTakeId.get(take.id);
        return changes === undefined || changes.tuningOverride === take.tuningOverride ? take : { ...take, ...changes };
    }

    function emitTake(takeId: string): void {
        const take = takesById.get(takeId);
        if (take !== undefined) changeEmitter.emit({ type: 'STORED', take: applyPendingChanges(take) });
    }

    function setTake(take: Take): void {
        takesById.set(take.id, take);
        emitTake(take.id);
    }

    return {
        enqueueTask: createTaskQueue(),
        findTake: (takeId) => takesById.get(takeId),
        listTakes,
        addTakes: (takes) => {
            takes.filter((take) => !takesById.has(take.id)).forEach((take) => takesById.set(take.id, take));
            const allTakes = listTakes().map(applyPendingChanges);
            changeEmitter.emit({ type: 'LOADED', takes: allTakes });
            return allTakes;
        },
        saveTake: async (take) => {
            await writeTakeRecord(keyValueStorage, take);
            setTake(take);
        },
        saveDerivedTake: async (take) => {
            await writeTakeRecord(keyValueStorage, take).catch(() => undefined);
            setTake(take);
        },
        removeTake: async (takeId) => {
            await deleteTakeRecord(keyValueStorage, takeId);
            takesById.delete(takeId);
            changeEmitter.emit({ type: 'REMOVED', takeId });
        },
        setPendingChanges: (takeId, changes) => {
            pendingChangesByTakeId.set(takeId, changes);
            emitTake(takeId);
        },
        getPendingChanges: (takeId) => pendingChangesByTakeId.get(takeId),
        clearPendingChanges: (takeId) => {
            pendingChangesByTakeId.delete(takeId);
            emitTake(takeId);
        },
        onChange: changeEmitter.subscribe,
    };
}
