import {
    A4_HALF_SECOND,
    createRepository,
    createStorageServices,
    launchRepository,
    listTakeFiles,
    recordTake,
    startTake,
} from '../../../test/fixtures/takeStorage';
import { createSilence } from '../../../test/signals';
import { createPitchDetector } from '../../dsp/detector/pitchDetector';
import { readFileBytes } from '../fileAccess';
import { DEFAULT_SETTINGS } from '../settings';
import { TAKE_COUNTER_KEY } from '../takeCounter';
import { encodeWav } from '../wav';

let services;
let repository;
beforeEach(() => {
    services = createStorageServices();
    repository = createRepository(services);
});

function fillDisk() {
    services.fileStorage.setFreeBytes(0);
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('Disk full'));
}

describe('finish', () => {
    it('saves the take with its duration, grades and settings', async () => {
        const settings = { ...DEFAULT_SETTINGS, instrument: 'HORN_F' };

        const take = await recordTake(repository, A4_HALF_SECOND, settings);

        expect(take).toMatchObject({
            name: 'Take 1',
            durationMs: 500,
            audioUri: `takes/${take.id}.wav`,
            sampleRate: 44100,
            settingsSnapshot: settings,
            purePct: 100,
            gradeTotals: { flatMs: 0, pureMs: 464, sharpMs: 0 },
            status: 'SAVED',
            isRecovered: false,
        });
        expect((await launchRepository(services)).takes).toEqual([take]);
    });

    it('finalises both files before it first awaits', async () => {
        const samples = A4_HALF_SECOND.subarray(0, 100);
        const writer = await startTake(repository, samples);

        void writer.finish();

        expect(readFileBytes(services.fileStorage.documents, writer.take.audioUri)).toEqual(encodeWav(samples));
        expect(services.fileStorage.countOpenHandles()).toBe(0);
    });

    it('gives a silent take a purePct of 0', async () => {
        expect(await recordTake(repository, createSilence(0.3))).toMatchObject({ status: 'SAVED', durationMs: 300, purePct: 0 });
    });

    it('saves a take that is shorter than one frame', async () => {
        const take = await recordTake(repository, A4_HALF_SECOND.subarray(0, 441));

        expect((await launchRepository(services)).takes).toEqual([{ ...take, status: 'SAVED', durationMs: 10 }]);
    });
});

describe('on a full disk', () => {
    it('still returns the graded take from finish', async () => {
        const writer = await startTake(repository);
        fillDisk();

        expect(await writer.finish()).toMatchObject({ status: 'SAVED', durationMs: 500, purePct: 100 });
    });

    it('still has the take after a relaunch', async () => {
        const writer = await startTake(repository);
        fillDisk();
        await writer.finish();

        expect((await launchRepository(services)).takes).toMatchObject([{ name: 'Take 1', status: 'SAVED', purePct: 100 }]);
    });

    it('keeps the audio of an append whose frames did not fit', async () => {
        const writer = await repository.beginTake(DEFAULT_SETTINGS);
        services.fileStorage.setFreeBytes(2 * A4_HALF_SECOND.length);

        expect(() => writer.append(A4_HALF_SECOND, createPitchDetector().processSamples(A4_HALF_SECOND))).toThrow();

        expect(await writer.finish()).toMatchObject({ durationMs: 500, purePct: 100 });
    });

    it.each([0, 44])('rejects beginTake and leaves nothing behind with %d free bytes', async (freeBytes) => {
        services.fileStorage.setFreeBytes(freeBytes);

        await expect(repository.beginTake(DEFAULT_SETTINGS)).rejects.toThrow();

        expect(services.fileStorage.countOpenHandles()).toBe(0);
        expect((await launchRepository(services)).takes).toEqual([]);
    });
});

describe('discard', () => {
    it('leaves no record, file or handle', async () => {
        const writer = await repository.beginTake(DEFAULT_SETTINGS);

        await writer.discard();

        expect(listTakeFiles(services, writer.take.id)).toEqual([]);
        expect(services.fileStorage.countOpenHandles()).toBe(0);
        expect((await launchRepository(services)).takes).toEqual([]);
    });
});

describe('"Take N"', () => {
    it('is not lowered by a delete and a relaunch', async () => {
        await repository.deleteTake((await recordTake(repository)).id);

        expect((await recordTake(createRepository(services))).name).toBe('Take 2');
    });

    it('differs between two takes that begin together', async () => {
        const takes = await Promise.all([recordTake(repository), recordTake(repository)]);

        expect(takes.map((take) => take.name)).toEqual(['Take 1', 'Take 2']);
    });

    it('resumes after the highest default name when the counter is invalid', async () => {
        await recordTake(repository);
        await recordTake(repository);
        await services.keyValueStorage.setItem(TAKE_COUNTER_KEY, 'NaN');

        expect((await recordTake(repository)).name).toBe('Take 3');
    });
});
