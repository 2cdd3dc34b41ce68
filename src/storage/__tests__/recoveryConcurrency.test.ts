import {
    A4_HALF_SECOND,
    createRepository,
    createStorageServices,
    launchRepository,
    listTakeFiles,
    recordTake,
    startTake,
} from '../../../test/fixtures/takeStorage';
import { createTone } from '../../../test/signals';
import { yieldToEventLoop } from '../../services/scheduling';
import { readFileBytes } from '../fileAccess';
import { DEFAULT_SETTINGS } from '../settings';
import { getFramesPath } from '../takePaths';
import { getTakeKey } from '../takeRecords';
import { encodeWavHeader } from '../wav';

const A4_ONE_SECOND = createTone(440, 1);

/** Recovering one second of audio takes fewer turns of the event loop than the last of these. */
const TURN_COUNTS = [0, 1, 2, 3, 4, 5, 6];

/** Returns a launched repository that has not yet recovered a crashed take without a sidecar. */
async function loadCrashedTake() {
    const services = createStorageServices();
    const { take } = await startTake(createRepository(services), A4_ONE_SECOND);
    services.fileStorage.documents.deleteFile(getFramesPath(take.id));
    const repository = createRepository(services);
    await repository.loadTakes();
    return { services, repository, take };
}

async function runDuringRecovery(repository, turnCount, action) {
    const recovery = repository.recoverTakes();
    for (let turn = 0; turn < turnCount; turn++) await yieldToEventLoop();
    await Promise.all([action(), recovery]);
}

describe('background recovery', () => {
    it('lets a new take be recorded and saved before it ends', async () => {
        const { repository } = await loadCrashedTake();
        const savedNames = [];
        repository.onChange((change) => savedNames.push(change.take.name));

        await runDuringRecovery(repository, 2, () => recordTake(repository));

        expect(savedNames).toEqual(['Take 2', 'Take 1']);
    });

    it('neither lists nor changes the open take', async () => {
        const { services, repository } = await loadCrashedTake();
        const { take: openTake } = await startTake(repository, A4_HALF_SECOND);

        await repository.loadTakes();
        await repository.recoverTakes();

        expect(await repository.loadTakes()).toMatchObject([{ name: 'Take 1' }]);
        expect(JSON.parse(await services.keyValueStorage.getItem(getTakeKey(openTake.id)))).toEqual(openTake);
        expect(readFileBytes(services.fileStorage.documents, openTake.audioUri).slice(0, 44)).toEqual(encodeWavHeader(0));
    });

    it.each(TURN_COUNTS)('does not restore a take that is deleted after %d turns', async (turnCount) => {
        const { services, repository, take } = await loadCrashedTake();

        await runDuringRecovery(repository, turnCount, () => repository.deleteTake(take.id));

        expect(await repository.loadTakes()).toEqual([]);
        expect(listTakeFiles(services, take.id)).toEqual([]);
    });

    it.each(TURN_COUNTS)('keeps a rename made after %d turns', async (turnCount) => {
        const { services, repository, take } = await loadCrashedTake();

        await runDuringRecovery(repository, turnCount, () => repository.renameTake(take.id, 'Long tones'));

        expect(await createRepository(services).loadTakes()).toMatchObject([{ name: 'Long tones', status: 'SAVED' }]);
    });

    it.each(TURN_COUNTS)('keeps a re-grade made after %d turns', async (turnCount) => {
        const { services, repository, take } = await loadCrashedTake();

        await runDuringRecovery(repository, turnCount, () => repository.regradeTake(take.id, { ...DEFAULT_SETTINGS, aRefHz: 442 }));

        expect((await launchRepository(services)).takes).toMatchObject([
            { tuningOverride: { aRefHz: 442 }, purePct: 0, durationMs: 1000 },
        ]);
    });
});
