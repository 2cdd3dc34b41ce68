import { DEFAULT_SETTINGS } from '../../../src/storage/settings';
import { createTakeRepository } from '../../../src/storage/takeRepository';
import { createMemoryFileStorage } from '../../storage/memoryFileStorage';
import { createMemoryKeyValueStorage } from '../../storage/memoryKeyValueStorage';
import { addSampleSet } from '../addSampleSet';

describe('the damaged sample set after recovery', () => {
    const services = { fileStorage: createMemoryFileStorage(), keyValueStorage: createMemoryKeyValueStorage() };
    const repository = createTakeRepository(services, () => 'recorded-take');

    async function loadTake(takeId: string) {
        return (await repository.loadTakes()).find(({ id }) => id === takeId)!;
    }

    beforeAll(async () => {
        await addSampleSet(services, 'damaged');
        await repository.loadTakes();
        await repository.recoverTakes();
    });

    it('has a recovered take', async () => {
        expect(await loadTake('sample-crashed')).toMatchObject({ status: 'SAVED', isRecovered: true });
    });

    it('has a corrupt take', async () => {
        expect(await loadTake('sample-corrupt')).toMatchObject({ status: 'CORRUPT' });
    });

    it('has a saved take without audio', async () => {
        const take = await loadTake('sample-missing-audio');

        expect(take.status).toBe('SAVED');
        expect(repository.hasAudio(take)).toBe(false);
    });

    it('writes no file when it is added again', async () => {
        const changeListener = jest.fn();
        services.fileStorage.onChange(changeListener);

        await addSampleSet(services, 'damaged');

        expect(changeListener).not.toHaveBeenCalled();
    });

    it('does not advance the take counter', async () => {
        const { take } = await repository.beginTake(DEFAULT_SETTINGS);

        expect(take.name).toBe('Take 1');
    });
});
