import { createRepository, createSavedTake, listTakeFiles, writeRetunedFile } from '../../../../test/fixtures/takeStorage';
import { createTestStore } from '../../../../test/fixtures/testStore';
import { DEFAULT_TUNING_SETTINGS } from '../../../music/tuning';
import { yieldToEventLoop } from '../../../services/scheduling';
import { readSummary } from '../../../storage/summaryFile';
import { getFramesPath } from '../../../storage/takePaths';
import { selectTakeById, selectTakes } from '../takesSlice';
import { deleteTake, loadTakes, regradeTake, renameTake } from '../takeThunks';

let services;
let take;
let store;
beforeEach(async () => {
    ({ services, take } = await createSavedTake());
    store = createTestStore(services);
    await store.dispatch(loadTakes());
    await yieldToEventLoop();
});

function dispatchRename(name) {
    return store.dispatch(renameTake({ id: take.id, name })).unwrap();
}

function dispatchRegrade(aRefHz) {
    return store.dispatch(regradeTake({ id: take.id, tuningOverride: { ...DEFAULT_TUNING_SETTINGS, aRefHz } })).unwrap();
}

function dispatchDelete() {
    return store.dispatch(deleteTake(take.id)).unwrap();
}

function failNextWrite() {
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
}

/** Calls `action` when the next record write has started, and delays that write. Resolves with the result of `action`. */
function runDuringNextWrite(action) {
    const { setItem } = services.keyValueStorage;
    return new Promise((resolve) => {
        jest.spyOn(services.keyValueStorage, 'setItem').mockImplementationOnce(async (key, value) => {
            resolve(action());
            await yieldToEventLoop();
            await yieldToEventLoop();
            await setItem(key, value);
        });
    });
}

async function expectStoreAndStorage(expectedTakes) {
    expect(selectTakes(store.getState())).toMatchObject(expectedTakes);
    expect(await createRepository(services).loadTakes()).toEqual(selectTakes(store.getState()));
}

describe('renameTake', () => {
    it('saves the trimmed name', async () => {
        await dispatchRename('  Scale warmup ');

        await expectStoreAndStorage([{ ...take, name: 'Scale warmup' }]);
    });

    it('rejects an empty name', async () => {
        await expect(dispatchRename(' ')).rejects.toMatchObject({ message: 'Enter a name for this take.' });
    });

    it('rejects on a failed write, and keeps the old name', async () => {
        failNextWrite();

        await expect(dispatchRename('Scale warmup')).rejects.toMatchObject({ message: 'Disk full' });

        await expectStoreAndStorage([take]);
    });
});

describe('deleteTake', () => {
    it('removes the record and the audio, frame, summary and retuned files', async () => {
        writeRetunedFile(services, take.id);

        await dispatchDelete();

        await expectStoreAndStorage([]);
        expect(listTakeFiles(services, take.id)).toEqual([]);
    });

    it("keeps another take's retuned file", async () => {
        const path = writeRetunedFile(services, 'other');

        await dispatchDelete();

        expect(services.fileStorage.cache.getFileSize(path)).not.toBeNull();
    });
});

describe('regradeTake', () => {
    it('shows the new tuning before dispatch returns', async () => {
        const regrade = dispatchRegrade(442);

        expect(selectTakeById(store.getState(), take.id).tuningOverride.aRefHz).toBe(442);
        await regrade;
    });

    it('saves the new grades and keeps the snapshot', async () => {
        await dispatchRegrade(442);

        await expectStoreAndStorage([{ purePct: 0, gradeTotals: { flatMs: 464, pureMs: 0 }, settingsSnapshot: { aRefHz: 440 } }]);
    });

    it('rewrites the summary', async () => {
        await dispatchRegrade(442);

        expect(readSummary(services.fileStorage.documents, take.id)).toMatchObject({
            tuning: { aRefHz: 442 },
            noteBins: [{ flatMs: 464 }],
        });
    });

    it('discards the retuned file', async () => {
        const path = writeRetunedFile(services, take.id);

        await dispatchRegrade(442);

        expect(services.fileStorage.cache.getFileSize(path)).toBeNull();
    });

    it.each([
        ['null', null],
        ['a tuning equal to the snapshot', DEFAULT_TUNING_SETTINGS],
    ])('resets to the snapshot with %s', async (_, tuningOverride) => {
        await dispatchRegrade(442);

        await store.dispatch(regradeTake({ id: take.id, tuningOverride }));

        await expectStoreAndStorage([{ tuningOverride: null, purePct: 100 }]);
    });

    it('grades and saves only the last of several calls', async () => {
        const openFile = jest.spyOn(services.fileStorage.documents, 'openFile');
        const setItem = jest.spyOn(services.keyValueStorage, 'setItem');

        await Promise.all([441, 442, 443, 436].map(dispatchRegrade));

        expect(openFile.mock.calls.filter(([path]) => path === getFramesPath(take.id))).toHaveLength(1);
        expect(setItem).toHaveBeenCalledTimes(1);
        await expectStoreAndStorage([{ tuningOverride: { aRefHz: 436 }, gradeTotals: { sharpMs: 464 } }]);
    });

    it('never shows an earlier tuning again when its write completes late', async () => {
        const shownValues = [];
        store.subscribe(() => shownValues.push(selectTakeById(store.getState(), take.id).tuningOverride?.aRefHz ?? 440));

        await Promise.all([runDuringNextWrite(() => dispatchRegrade(443)), dispatchRegrade(442)]);

        expect(shownValues.filter((value, index) => value !== shownValues[index - 1])).toEqual([440, 442, 443]);
    });

    it('rejects on a failed write, and shows the saved tuning again', async () => {
        await dispatchRegrade(442);
        failNextWrite();

        await expect(dispatchRegrade(436)).rejects.toMatchObject({ message: 'Disk full' });

        await expectStoreAndStorage([{ tuningOverride: { aRefHz: 442 }, gradeTotals: { flatMs: 464 } }]);
    });
});

describe('overlapping edits of one take', () => {
    it.each([
        ['a rename during a re-grade', () => dispatchRegrade(442), () => dispatchRename('Long tones')],
        ['a re-grade during a rename', () => dispatchRename('Long tones'), () => dispatchRegrade(442)],
    ])('keeps both changes of %s', async (_, firstEdit, secondEdit) => {
        await Promise.all([runDuringNextWrite(secondEdit), firstEdit()]);

        await expectStoreAndStorage([{ name: 'Long tones', tuningOverride: { aRefHz: 442 }, purePct: 0 }]);
    });

    it('leaves nothing of a take that is deleted during the write of a re-grade', async () => {
        await Promise.all([runDuringNextWrite(dispatchDelete), dispatchRegrade(442)]);

        await expectStoreAndStorage([]);
        expect(listTakeFiles(services, take.id)).toEqual([]);
    });

    it('leaves nothing of a take that is edited during its delete', async () => {
        await Promise.allSettled([dispatchDelete(), dispatchRegrade(442), dispatchRename('Long tones')]);

        await expectStoreAndStorage([]);
        expect(listTakeFiles(services, take.id)).toEqual([]);
    });
});
