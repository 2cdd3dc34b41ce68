import { createStorageServices } from '../../../../test/fixtures/takeStorage';
import { createTestStore } from '../../../../test/fixtures/testStore';
import { DEFAULT_SETTINGS } from '../../../storage/settings';
import { loadSettings, selectAreSettingsLoaded, selectSettings, updateSettings } from '../settingsSlice';

let services;
beforeEach(() => {
    services = createStorageServices();
});

async function launchStore() {
    const store = createTestStore(services);
    await store.dispatch(loadSettings());
    return store;
}

describe('updateSettings', () => {
    it('applies before the write completes', async () => {
        const store = await launchStore();

        store.dispatch(updateSettings({ aRefHz: 442 }));

        expect(selectSettings(store.getState()).aRefHz).toBe(442);
    });

    it('persists across a relaunch', async () => {
        await (await launchStore()).dispatch(updateSettings({ theme: 'T3' }));

        expect(selectSettings((await launchStore()).getState()).theme).toBe('T3');
    });

    it('rejects on a failed write, and stays applied', async () => {
        const store = await launchStore();
        jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

        await expect(store.dispatch(updateSettings({ theme: 'T3' })).unwrap()).rejects.toMatchObject({ message: 'Disk full' });

        expect(selectSettings(store.getState()).theme).toBe('T3');
    });
});

describe('when the settings cannot be read', () => {
    it('starts on the defaults', async () => {
        jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

        const state = (await launchStore()).getState();

        expect(selectAreSettingsLoaded(state)).toBe(true);
        expect(selectSettings(state)).toEqual(DEFAULT_SETTINGS);
    });

    it('does not overwrite the stored settings with the defaults', async () => {
        await (await launchStore()).dispatch(updateSettings({ theme: 'T3' }));
        jest.spyOn(services.keyValueStorage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

        await (await launchStore()).dispatch(updateSettings({ tonic: 7 }));

        expect(selectSettings((await launchStore()).getState())).toMatchObject({ theme: 'T3', tonic: 7 });
    });
});
