import { assert, asyncProperty, boolean, constantFrom, integer, noBias, record } from 'fast-check';
import { createFaultyStorage } from '../../../test/fixtures/faultyStorage';
import {
    createRepository,
    createStorageServices,
    launchRepository,
    listTakeFiles,
    recordTake,
    writeRetunedFile,
} from '../../../test/fixtures/takeStorage';
import { createTone } from '../../../test/signals';
import { createPitchDetector } from '../../dsp/detector/pitchDetector';
import { countFrames } from '../../dsp/frames';
import { readFileBytes } from '../fileAccess';
import { DEFAULT_SETTINGS } from '../settings';
import { encodeWav } from '../wav';

const SHORT_TONE = createTone(440, 0.06);
const CHUNK_SIZE = 1500;
const RECORDED_SAMPLES = createTone(440, 0.2).subarray(0, 4 * CHUNK_SIZE);
const detector = createPitchDetector();
const CHUNKS = [0, 1, 2, 3].map((chunkIndex) => {
    const samples = RECORDED_SAMPLES.subarray(chunkIndex * CHUNK_SIZE, (chunkIndex + 1) * CHUNK_SIZE);
    return { samples, frames: detector.processSamples(samples) };
});

function ignoreError() {}

function readTakeFiles(services, takeId) {
    return listTakeFiles(services, takeId).map((path) =>
        Buffer.from(readFileBytes(services.fileStorage.documents, path)).toString('base64')
    );
}

/** Returns the number of samples that `append` accepted. A failed append stops the recording, as in the recorder. */
async function recordChunks(repository) {
    const writer = await repository.beginTake(DEFAULT_SETTINGS);
    let sampleCount = 0;
    try {
        for (const { samples, frames } of CHUNKS) {
            writer.append(samples, frames);
            sampleCount += samples.length;
        }
    } catch {
        // The take is finished below.
    }
    await writer.finish();
    return sampleCount;
}

/** On storage with three takes, records and saves a fourth, renames and re-grades one, and deletes another. */
async function runSession(shouldFail, writtenFraction = 0) {
    const services = createStorageServices();
    const setupRepository = createRepository(services);
    const [untouchedTake, editedTake, deletedTake] = await Promise.all(
        [1, 2, 3].map(() => recordTake(setupRepository, SHORT_TONE))
    );
    const intactFiles = readTakeFiles(services, untouchedTake.id);
    writeRetunedFile(services, deletedTake.id);

    const faultyStorage = createFaultyStorage(services, shouldFail, writtenFraction);
    const repository = createRepository(faultyStorage);
    await repository.loadTakes().catch(ignoreError);
    const acceptedSampleCount = await recordChunks(repository).catch(() => 0);
    const expectedName = await repository.renameTake(editedTake.id, 'Renamed').then(
        () => 'Renamed',
        () => editedTake.name
    );
    const isRegraded = await repository.regradeTake(editedTake.id, { ...DEFAULT_SETTINGS, aRefHz: 442 }).then(
        () => true,
        () => false
    );
    await repository.deleteTake(deletedTake.id).catch(ignoreError);

    const operationCount = faultyStorage.countOperations();
    return {
        services,
        untouchedTake,
        editedTake,
        deletedTake,
        intactFiles,
        acceptedSampleCount,
        expectedName,
        isRegraded,
        operationCount,
    };
}

function expectUntouchedTakeIntact({ services, untouchedTake, intactFiles }, { takes }) {
    expect(takes).toContainEqual(untouchedTake);
    expect(readTakeFiles(services, untouchedTake.id)).toEqual(intactFiles);
}

async function expectRecordingKept({ services, acceptedSampleCount }, { repository, takes }) {
    if (acceptedSampleCount === 0) return;
    const take = takes.find(({ name }) => name === 'Take 4');
    const audioBytes = Buffer.from(readFileBytes(services.fileStorage.documents, take.audioUri));
    const sampleCount = audioBytes.readUInt32LE(40) / 2;
    const expectedBytes = encodeWav(RECORDED_SAMPLES.subarray(0, sampleCount));

    expect(sampleCount).toBeGreaterThanOrEqual(acceptedSampleCount);
    expect(audioBytes.subarray(0, expectedBytes.length).equals(expectedBytes)).toBe(true);
    expect(take).toMatchObject({
        status: 'SAVED',
        durationMs: Math.round(sampleCount / 44.1),
        purePct: sampleCount < 2048 ? 0 : 100,
    });
    expect((await repository.loadFrames(take)).freqHz).toHaveLength(countFrames(sampleCount));
}

async function expectEditsAtomic({ editedTake, expectedName, isRegraded }, { repository, takes }) {
    const take = takes.find(({ id }) => id === editedTake.id);
    const expectedGrading = isRegraded ? { tuningOverride: { aRefHz: 442 }, purePct: 0 } : { tuningOverride: null, purePct: 100 };

    expect(take).toMatchObject({ name: expectedName, status: 'SAVED', ...expectedGrading });
    expect(await repository.loadNoteBins(take)).toMatchObject([take.gradeTotals]);
}

function expectDeleteAtomic({ services, deletedTake, intactFiles }, { takes }) {
    const isIntact = takes.some(({ id, status }) => id === deletedTake.id && status === 'SAVED');

    expect(readTakeFiles(services, deletedTake.id).slice(0, 3)).toEqual(isIntact ? intactFiles : []);
}

describe('a failure at any storage operation of recording, saving, renaming, re-grading and deleting', () => {
    it('harms no other take and loses no accepted sample after a relaunch', async () => {
        const { operationCount } = await runSession(() => false);
        const failureArbitrary = record({
            failureIndex: noBias(integer({ min: 0, max: operationCount })),
            isCrash: boolean(),
            writtenFraction: constantFrom(0, 0.3337, 0.94),
            recoveryCrashIndex: noBias(integer({ min: 0, max: 60 })),
        });

        const checkFailure = async ({ failureIndex, isCrash, writtenFraction, recoveryCrashIndex }) => {
            const session = await runSession(
                (index) => (isCrash ? index >= failureIndex : index === failureIndex),
                writtenFraction
            );
            await launchRepository(
                createFaultyStorage(session.services, (index) => index >= recoveryCrashIndex, writtenFraction)
            ).catch(ignoreError);

            const launch = await launchRepository(session.services);

            expect(launch.takes.filter(({ status }) => status === 'RECORDING')).toEqual([]);
            expectUntouchedTakeIntact(session, launch);
            await expectRecordingKept(session, launch);
            await expectEditsAtomic(session, launch);
            expectDeleteAtomic(session, launch);
            expect(session.services.fileStorage.countOpenHandles()).toBe(0);
        };

        await assert(asyncProperty(failureArbitrary, checkFailure), { seed: 1, numRuns: 400 });
    });
});
