import { createMemoryFileStorage } from '../../../dev/storage/memoryFileStorage';
import {
    A4_HALF_SECOND,
    createRepository,
    createSavedTake,
    createStorageServices,
    launchRepository,
    listTakeFiles,
    recordTake,
    startTake,
    truncateFile,
    writeFileBytes,
} from '../../../test/fixtures/takeStorage';
import { concatenateSamples, createTone } from '../../../test/signals';
import { readFileBytes } from '../fileAccess';
import { readStoredFrames } from '../frameLoader';
import { DEFAULT_SETTINGS } from '../settings';
import { getAudioPath, getFramesPath, getTombstonePath } from '../takePaths';
import { getTakeKey, writeTakeRecord } from '../takeRecords';
import { encodeWav, encodeWavHeader } from '../wav';

async function createCrashedTake(samples = A4_HALF_SECOND, settings = DEFAULT_SETTINGS) {
    const services = createStorageServices();
    const { take } = await startTake(createRepository(services), samples, settings);
    return { services, documents: services.fileStorage.documents, take };
}

describe('a take left in RECORDING', () => {
    it('becomes SAVED with its duration and purePct', async () => {
        const { services } = await createCrashedTake();

        await launchRepository(services);

        expect(await createRepository(services).loadTakes()).toMatchObject([
            { name: 'Take 1', status: 'SAVED', isRecovered: true, durationMs: 500, purePct: 100 },
        ]);
    });

    it('is repaired and analysed again from a header with data size 0, 3 s of samples and no sidecar', async () => {
        const { services, documents, take } = await createCrashedTake(createTone(440, 3));
        documents.deleteFile(getFramesPath(take.id));

        const { takes } = await launchRepository(services);

        expect(takes).toMatchObject([{ status: 'SAVED', durationMs: 3000, purePct: 100 }]);
        expect(readFileBytes(documents, take.audioUri).slice(0, 44)).toEqual(encodeWavHeader(3 * 44100));
        expect(readStoredFrames(documents, take.id).freqHz).toHaveLength(255);
    });

    it('is analysed with the detector range of its own instrument', async () => {
        const settings = { ...DEFAULT_SETTINGS, instrument: 'PICCOLO' };
        const { services, documents, take } = await createCrashedTake(createTone(3520, 0.2), settings);
        documents.deleteFile(getFramesPath(take.id));

        expect((await launchRepository(services)).takes).toMatchObject([{ purePct: 100 }]);
    });

    it.each([
        ['no audio file', (documents, path) => documents.deleteFile(path)],
        ['an empty audio file', (documents, path) => truncateFile(documents, path, 0)],
        ['a header and no samples', (documents, path) => truncateFile(documents, path, 44)],
    ])('becomes CORRUPT with %s', async (_, damageFile) => {
        const { services, documents, take } = await createCrashedTake();
        damageFile(documents, take.audioUri);

        expect((await launchRepository(services)).takes).toMatchObject([{ id: take.id, status: 'CORRUPT' }]);
    });

    it('keeps an audio file that is not a WAV, unchanged', async () => {
        const { services, documents, take } = await createCrashedTake();
        const unknownBytes = new Uint8Array(100).fill(7);
        writeFileBytes(documents, take.audioUri, unknownBytes);

        expect((await launchRepository(services)).takes).toMatchObject([{ status: 'CORRUPT' }]);
        expect(readFileBytes(documents, take.audioUri)).toEqual(unknownBytes);
    });

    it('is recovered by the next launch after a read error made it CORRUPT', async () => {
        const { services, documents } = await createCrashedTake();
        const openFile = jest.spyOn(documents, 'openFile').mockImplementation(() => {
            throw new Error('I/O error');
        });
        expect((await launchRepository(services)).takes).toMatchObject([{ status: 'CORRUPT' }]);

        openFile.mockRestore();

        expect((await launchRepository(services)).takes).toMatchObject([{ status: 'SAVED', durationMs: 500 }]);
    });
});

describe('a SAVED take', () => {
    it('causes no write while it is intact', async () => {
        const { services } = await createSavedTake();
        const setItem = jest.spyOn(services.keyValueStorage, 'setItem');
        const handleFileChange = jest.fn();
        services.fileStorage.onChange(handleFileChange);

        await launchRepository(services);

        expect(setItem).not.toHaveBeenCalled();
        expect(handleFileChange).not.toHaveBeenCalled();
    });

    it.each([
        ['missing', (documents, path) => documents.deleteFile(path)],
        ['truncated inside a frame', (documents, path) => truncateFile(documents, path, 101)],
        ['invalid', (documents, path) => writeFileBytes(documents, path, new Uint8Array(100))],
    ])('gets its frames back when the sidecar is %s', async (_, damageFile) => {
        const { services, documents, take } = await createSavedTake(createTone(440, 1, { vibratoCents: 40 }));
        const { freqHz } = readStoredFrames(documents, take.id);
        damageFile(documents, getFramesPath(take.id));

        const { takes } = await launchRepository(services);

        expect(takes).toEqual([take]);
        expect([...readStoredFrames(documents, take.id).freqHz]).toEqual(Array.from(freqHz, (value) => expect.closeTo(value, 1)));
    });

    it('is measured and graded again when its audio is truncated', async () => {
        const { services, documents, take } = await createSavedTake(concatenateSamples(A4_HALF_SECOND, createTone(446, 0.5)));
        truncateFile(documents, take.audioUri, 44 + 2 * A4_HALF_SECOND.length);

        expect((await launchRepository(services)).takes).toMatchObject([{ status: 'SAVED', durationMs: 500, purePct: 100 }]);
    });

    it('is graded when it was saved without grades', async () => {
        const { services, take } = await createSavedTake();
        await writeTakeRecord(services.keyValueStorage, { ...take, purePct: 0, gradeTotals: { flatMs: 0, pureMs: 0, sharpMs: 0 } });

        expect((await launchRepository(services)).takes).toEqual([take]);
    });

    it('stays SAVED and opens when only its audio is missing', async () => {
        const { services, documents, take } = await createSavedTake();
        documents.deleteFile(take.audioUri);

        const { repository, takes } = await launchRepository(services);

        expect(takes).toEqual([take]);
        expect(repository.hasAudio(take)).toBe(false);
        expect((await repository.loadFrames(take)).freqHz).toHaveLength(40);
    });

    it("opens after the document directory's path changes", async () => {
        const { services, documents, take } = await createSavedTake();
        const fileStorage = { ...services.fileStorage, documents: createMemoryFileStorage().cache };
        for (const path of listTakeFiles(services, take.id))
            writeFileBytes(fileStorage.documents, path, readFileBytes(documents, path));

        const { repository, takes } = await launchRepository({ ...services, fileStorage });

        expect(fileStorage.documents.getFileUri(take.audioUri)).not.toBe(documents.getFileUri(take.audioUri));
        expect(takes).toEqual([take]);
        expect(repository.hasAudio(take)).toBe(true);
    });
});

describe('audio without a readable record', () => {
    const RECOVERED_FIELDS = { name: 'Recovered take', status: 'SAVED', isRecovered: true, durationMs: 500, purePct: 100 };

    it('comes back as a recovered take when it has no record', async () => {
        const services = createStorageServices();
        writeFileBytes(services.fileStorage.documents, getAudioPath('orphan'), encodeWav(A4_HALF_SECOND));

        expect((await launchRepository(services)).takes).toMatchObject([{ id: 'orphan', ...RECOVERED_FIELDS }]);
    });

    it.each(['{"id":', 'null', ''])('comes back as a recovered take when its record is %j', async (text) => {
        const { services, take } = await createSavedTake();
        await services.keyValueStorage.setItem(getTakeKey(take.id), text);

        expect((await launchRepository(services)).takes).toMatchObject([{ id: take.id, ...RECOVERED_FIELDS }]);
    });

    it('takes its instrument and tuning from its summary', async () => {
        const settings = { ...DEFAULT_SETTINGS, instrument: 'OBOE', aRefHz: 415 };
        const { services, take } = await createSavedTake(A4_HALF_SECOND, settings);
        await services.keyValueStorage.removeItem(getTakeKey(take.id));

        expect((await launchRepository(services)).takes).toMatchObject([{ settingsSnapshot: settings }]);
    });

    it('keeps the valid fields of a partly invalid record', async () => {
        const { services, take } = await createSavedTake(A4_HALF_SECOND, { ...DEFAULT_SETTINGS, sensitivity: 'HIGH' });
        const record = { ...take, purePct: 'high', settingsSnapshot: { ...take.settingsSnapshot, theme: 'T9' } };
        await services.keyValueStorage.setItem(getTakeKey(take.id), JSON.stringify(record));

        expect((await launchRepository(services)).takes).toEqual([{ ...take, isRecovered: true }]);
    });

    it('hides no other take', async () => {
        const { services, repository, take } = await createSavedTake();
        const otherTake = await recordTake(repository);
        await services.keyValueStorage.setItem(getTakeKey(take.id), '{');

        expect(await createRepository(services).loadTakes()).toContainEqual(otherTake);
    });
});

describe('an interrupted delete', () => {
    it('finishes when its tombstone remains', async () => {
        const { services, documents, take } = await createSavedTake();
        documents.moveFile(take.audioUri, getTombstonePath(take.id));

        expect((await launchRepository(services)).takes).toEqual([]);
        expect(listTakeFiles(services, take.id)).toEqual([]);
    });

    it('shows as CORRUPT when only the record remains', async () => {
        const { services, repository, take } = await createSavedTake();
        jest.spyOn(services.keyValueStorage, 'removeItem').mockRejectedValueOnce(new Error('Interrupted'));
        await expect(repository.deleteTake(take.id)).rejects.toThrow('Interrupted');

        expect((await launchRepository(services)).takes).toMatchObject([{ id: take.id, status: 'CORRUPT' }]);
    });
});
