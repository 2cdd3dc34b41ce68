import { createRepository, createSavedTake, truncateFile, writeFileBytes } from '../../../test/fixtures/takeStorage';
import { readFileBytes } from '../fileAccess';
import { DEFAULT_SETTINGS } from '../settings';
import { readSummary } from '../summaryFile';
import { getFramesPath, getSummaryPath } from '../takePaths';

const PURE_A4_BINS = [{ noteIndex: 69, flatMs: 0, pureMs: 464, sharpMs: 0, meanCents: expect.closeTo(0, 0) }];

describe('loadFrames', () => {
    it('rebuilds a missing sidecar without waiting for recovery', async () => {
        const { documents, repository, take } = await createSavedTake();
        documents.deleteFile(getFramesPath(take.id));

        const { freqHz } = await repository.loadFrames(take);

        expect([...freqHz]).toEqual(new Array(40).fill(expect.closeTo(440, 0)));
    });

    it('detects once for two overlapping calls', async () => {
        const { documents, repository, take } = await createSavedTake();
        documents.deleteFile(getFramesPath(take.id));

        const [firstFrames, secondFrames] = await Promise.all([repository.loadFrames(take), repository.loadFrames(take)]);

        expect(secondFrames).toBe(firstFrames);
    });

    it('rejects when neither the audio nor the sidecar exists', async () => {
        const { documents, repository, take } = await createSavedTake();
        documents.deleteFile(getFramesPath(take.id));
        documents.deleteFile(take.audioUri);

        await expect(repository.loadFrames(take)).rejects.toThrow('neither readable audio nor a readable sidecar');
    });
});

describe('loadNoteBins', () => {
    it('opens only the summary file, and only once', async () => {
        const { services, documents, take } = await createSavedTake();
        const repository = createRepository(services);
        const openFile = jest.spyOn(documents, 'openFile');

        await repository.loadNoteBins(take);

        expect(await repository.loadNoteBins(take)).toEqual(PURE_A4_BINS);
        expect(openFile.mock.calls).toEqual([[getSummaryPath(take.id)]]);
    });

    it.each([
        ['missing', (documents, path) => documents.deleteFile(path)],
        ['truncated in its header', (documents, path) => truncateFile(documents, path, 50)],
        ['truncated in its bins', (documents, path) => truncateFile(documents, path, documents.getFileSize(path) - 8)],
        ['altered', (documents, path) => writeFileBytes(documents, path, readFileBytes(documents, path).fill(64, -16, -8))],
    ])('rebuilds a summary that is %s', async (_, damageFile) => {
        const { services, documents, take } = await createSavedTake();
        damageFile(documents, getSummaryPath(take.id));

        expect(await createRepository(services).loadNoteBins(take)).toEqual(PURE_A4_BINS);
        expect(readSummary(documents, take.id).noteBins).toEqual(PURE_A4_BINS);
    });

    it('rebuilds a summary that was graded against another tuning', async () => {
        const { repository, take } = await createSavedTake();

        const noteBins = await repository.loadNoteBins({ ...take, tuningOverride: { ...DEFAULT_SETTINGS, aRefHz: 442 } });

        expect(noteBins).toMatchObject([{ noteIndex: 69, flatMs: 464, meanCents: expect.closeTo(-7.9, 0) }]);
    });
});

describe('getTakeBytes', () => {
    it('equals the space that deleting the take frees', async () => {
        const { services, repository, take } = await createSavedTake();
        const usedBytes = repository.getTakeBytes(take);
        services.fileStorage.setFreeBytes(0);

        await repository.deleteTake(take.id);

        expect(services.fileStorage.getFreeBytes()).toBe(usedBytes);
    });
});
