import { createMemoryKeyValueStorage } from '../../../dev/storage/memoryKeyValueStorage';
import { DEFAULT_SETTINGS } from '../settings';
import { createSettingsRepository, SETTINGS_KEY } from '../settingsRepository';

let keyValueStorage;
let repository;
beforeEach(() => {
    keyValueStorage = createMemoryKeyValueStorage();
    repository = createSettingsRepository(keyValueStorage);
});

describe('loadSettings', () => {
    it('returns the specified defaults on a fresh install', async () => {
        expect(await repository.loadSettings()).toEqual({
            temperament: 'EQUAL',
            tonic: 0,
            scale: 'CHROMATIC',
            aRefHz: 440,
            pureToleranceCents: 5,
            instrument: 'CONCERT',
            allowVibrato: false,
            keepAAtReference: false,
            defaultZoomSec: 6,
            timeoutSec: 5,
            showVolume: true,
            theme: 'T1',
            sensitivity: 'NORMAL',
        });
    });

    it.each([
        { aRefHz: 500 },
        { aRefHz: '442' },
        { tonic: 12 },
        { tonic: 1.5 },
        { temperament: 'VALLOTTI' },
        { instrument: 'constructor' },
        { timeoutSec: 0 },
        { showVolume: null },
    ])('replaces only the invalid value %j', async (invalidFields) => {
        await keyValueStorage.setItem(SETTINGS_KEY, JSON.stringify({ theme: 'T3', ...invalidFields }));

        expect(await repository.loadSettings()).toEqual({ ...DEFAULT_SETTINGS, theme: 'T3' });
    });

    it.each(['{"theme":', 'null', '[]', ''])('returns the defaults for the stored text %j', async (text) => {
        await keyValueStorage.setItem(SETTINGS_KEY, text);

        expect(await repository.loadSettings()).toEqual(DEFAULT_SETTINGS);
    });
});

describe('saveSettings', () => {
    it('keeps both of two overlapping changes', async () => {
        await Promise.all([repository.saveSettings({ timeoutSec: null }), repository.saveSettings({ aRefHz: 415.3 })]);

        expect(await repository.loadSettings()).toEqual({ ...DEFAULT_SETTINGS, timeoutSec: null, aRefHz: 415.3 });
    });

    it('writes a failed change with the next one', async () => {
        jest.spyOn(keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));
        await expect(repository.saveSettings({ theme: 'T3' })).rejects.toThrow('Disk full');

        await repository.saveSettings({ tonic: 7 });

        expect(await repository.loadSettings()).toMatchObject({ theme: 'T3', tonic: 7 });
    });
});
