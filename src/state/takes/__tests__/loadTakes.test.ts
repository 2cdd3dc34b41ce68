import { createRepository, createSavedTake, createStorageServices, startTake } from '../../../../test/fixtures/takeStorage';
import { createTestStore } from '../../../../test/fixtures/testStore';
import { writeTakeRecord } from '../../../storage/takeRecords';
import { selectTakes, selectTakesStatus, takesSlice } from '../takesSlice';
import { loadTakes } from '../takeThunks';

describe('loadTakes', () => {
    it('lists the takes newest first', async () => {
        const { services, take } = await createSavedTake();
        await writeTakeRecord(services.keyValueStorage, { ...take, id: 'oldest', createdAt: '2001-01-01T00:00:00.000Z' });
        await writeTakeRecord(services.keyValueStorage, { ...take, id: 'newest', createdAt: '2999-01-01T00:00:00.000Z' });
        const store = createTestStore(services);

        await store.dispatch(loadTakes());

        expect(selectTakes(store.getState()).map(({ id }) => id)).toEqual(['newest', take.id, 'oldest']);
    });

    it('lists a crashed take as RECORDING, then updates it when recovery has saved it', async () => {
        const services = createStorageServices();
        await startTake(createRepository(services));
        const store = createTestStore(services);

        await store.dispatch(loadTakes());
        expect(selectTakes(store.getState())).toMatchObject([{ status: 'RECORDING' }]);

        await new Promise((resolve) => store.subscribe(resolve));
        expect(selectTakes(store.getState())).toMatchObject([{ status: 'SAVED', durationMs: 500 }]);
    });

    it('goes from FAILED through LOADING to READY on a retry', async () => {
        const services = createStorageServices();
        jest.spyOn(services.keyValueStorage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
        const store = createTestStore(services);

        await store.dispatch(loadTakes());
        expect(selectTakesStatus(store.getState())).toBe('FAILED');

        const retry = store.dispatch(loadTakes());
        expect(selectTakesStatus(store.getState())).toBe('LOADING');

        await retry;
        expect(selectTakesStatus(store.getState())).toBe('READY');
    });
});

describe('storeTake', () => {
    it('lists a new take once, by its date', async () => {
        const { services, take } = await createSavedTake();
        const store = createTestStore(services);
        const olderTake = { ...take, id: 'older', createdAt: '2001-01-01T00:00:00.000Z' };

        [take, olderTake, take].forEach((storedTake) => store.dispatch(takesSlice.actions.storeTake(storedTake)));

        expect(selectTakes(store.getState())).toEqual([take, olderTake]);
    });
});
