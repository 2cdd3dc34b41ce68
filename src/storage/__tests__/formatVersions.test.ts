import version1 from '../../../test/fixtures/storageVersion1.json';
import { createStorageServices, launchRepository, recordTake, writeFileBytes } from '../../../test/fixtures/takeStorage';
import { createTone } from '../../../test/signals';
import { pickTuningSettings } from '../../music/tuning';
import { readFileBytes } from '../fileAccess';
import { createSettingsRepository } from '../settingsRepository';
import { decodeWav, encodeWav } from '../wav';

async function restoreStorage({ keyValues, base64Files }) {
    const services = createStorageServices();
    for (const [key, value] of Object.entries(keyValues)) await services.keyValueStorage.setItem(key, value);
    for (const [path, base64] of Object.entries(base64Files)) {
        writeFileBytes(services.fileStorage.documents, path, Buffer.from(base64, 'base64'));
    }
    return services;
}

// The fixture is what release 1.0 stored. It must never be regenerated or edited.
describe('format version 1', () => {
    const EXPECTED_SETTINGS = {
        temperament: 'MEANTONE_QC',
        tonic: 9,
        scale: 'MINOR',
        aRefHz: 415.3,
        pureToleranceCents: 8,
        instrument: 'CLARINET_B_FLAT',
        allowVibrato: true,
        keepAAtReference: true,
        defaultZoomSec: 12,
        timeoutSec: null,
        showVolume: false,
        theme: 'T3',
        sensitivity: 'HIGH',
    };

    it('opens the settings', async () => {
        const { keyValueStorage } = await restoreStorage(version1);

        expect(await createSettingsRepository(keyValueStorage).loadSettings()).toMatchObject(EXPECTED_SETTINGS);
    });

    it('opens the take record', async () => {
        const { takes } = await launchRepository(await restoreStorage(version1));

        expect(takes).toMatchObject([
            {
                id: '6f1c2a9e-3b47-4d58-9a10-c5e8b7d2f403',
                name: 'Étude in B♭ 🎵',
                createdAt: '2027-01-09T22:18:54.608Z',
                durationMs: 60,
                sampleRate: 44100,
                settingsSnapshot: EXPECTED_SETTINGS,
                tuningOverride: { ...pickTuningSettings(EXPECTED_SETTINGS), temperament: 'JUST', aRefHz: 416 },
                purePct: 100,
                gradeTotals: { flatMs: 0, pureMs: 23, sharpMs: 0 },
                status: 'SAVED',
                isRecovered: false,
            },
        ]);
    });

    it('opens the audio', async () => {
        const services = await restoreStorage(version1);
        const { takes } = await launchRepository(services);

        const samples = decodeWav(readFileBytes(services.fileStorage.documents, takes[0].audioUri));

        expect([...samples]).toEqual(Array.from(createTone(415.3, 0.06), (sample) => expect.closeTo(sample, 4)));
    });

    it('opens the frames and the summary without rebuilding them', async () => {
        const services = await restoreStorage(version1);
        const createFile = jest.spyOn(services.fileStorage.documents, 'createFile');

        const { repository, takes } = await launchRepository(services);

        expect([...(await repository.loadFrames(takes[0])).freqHz]).toEqual([expect.closeTo(415.3, 1), expect.closeTo(415.3, 1)]);
        expect(await repository.loadNoteBins(takes[0])).toMatchObject([
            { noteIndex: 69, pureMs: 23, meanCents: expect.closeTo(-2.9, 0) },
        ]);
        expect(createFile).not.toHaveBeenCalled();
    });

    it('continues the take counter', async () => {
        const { repository } = await launchRepository(await restoreStorage(version1));

        expect((await recordTake(repository)).name).toBe('Take 2');
    });
});

describe('data of a later release', () => {
    const LATER_DATA = {
        keyValues: { 'take:v2:later': '{"title":"Sonata"}', 'settings:v2': '{"palette":"sepia"}' },
        base64Files: {
            'takes/later.wav': Buffer.from(encodeWav(createTone(440, 0.06))).toString('base64'),
            'frames/v2/later.bin': 'AQID',
            'summaries/v2/later.bin': 'BAUG',
        },
    };

    it('is not listed as a recovered take', async () => {
        expect((await launchRepository(await restoreStorage(LATER_DATA))).takes).toEqual([]);
    });

    it('is unchanged by a launch, a recording, a delete and a change of settings', async () => {
        const services = await restoreStorage(LATER_DATA);

        const { repository } = await launchRepository(services);
        await repository.deleteTake((await recordTake(repository)).id);
        await createSettingsRepository(services.keyValueStorage).saveSettings({ theme: 'T2' });

        const readBase64 = (path) => Buffer.from(readFileBytes(services.fileStorage.documents, path)).toString('base64');
        expect(await services.keyValueStorage.multiGet(Object.keys(LATER_DATA.keyValues))).toEqual(
            Object.entries(LATER_DATA.keyValues)
        );
        expect(Object.keys(LATER_DATA.base64Files).map(readBase64)).toEqual(Object.values(LATER_DATA.base64Files));
    });

    it('keeps unknown settings and values when another setting is saved', async () => {
        const keyValues = { 'settings:v1': '{"metronomeBpm":96,"instrument":"RECORDER"}' };
        const { keyValueStorage } = await restoreStorage({ keyValues, base64Files: {} });

        await createSettingsRepository(keyValueStorage).saveSettings({ theme: 'T2' });

        expect(JSON.parse(await keyValueStorage.getItem('settings:v1'))).toEqual({
            metronomeBpm: 96,
            instrument: 'RECORDER',
            theme: 'T2',
        });
    });
});
