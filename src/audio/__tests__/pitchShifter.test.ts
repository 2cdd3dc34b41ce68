import { createTone } from '../../../test/signals';
import { createPitchShifter, type RenderOptions } from '../pitchShifter';
import { getRetunedPath } from '../retunedPaths';
import { analyzeSamples, createRetuneFixture } from './retuneFixture';

const samples = createTone(435, 2);
const frames = analyzeSamples(samples);

function createFixture() {
    const fixture = createRetuneFixture();
    const take = fixture.saveTake('take', samples);
    const pitchShifter = createPitchShifter(fixture.fileStorage);
    return { ...fixture, take, renderTake: (options?: RenderOptions) => pitchShifter.render(take, frames, options) };
}

type Fixture = ReturnType<typeof createFixture>;

function renderAndAbort({ renderTake }: Fixture) {
    const controller = new AbortController();
    return renderTake({ signal: controller.signal, onProgress: (fraction) => fraction > 0.5 && controller.abort() });
}

function renderOntoFullDisk({ fileStorage, renderTake }: Fixture) {
    fileStorage.setFreeBytes(100_000);
    return renderTake();
}

function renderWithoutAudio({ fileStorage, take, renderTake }: Fixture) {
    fileStorage.documents.deleteFile(take.audioUri);
    return renderTake();
}

describe('PitchShifter.render', () => {
    beforeEach(() => {
        // Every chunk appears to use up a whole step.
        let nowMs = 0;
        jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 25));
    });

    afterEach(() => jest.restoreAllMocks());

    it('reports increasing progress from 0 to 1', async () => {
        const fractions: number[] = [];

        await createFixture().renderTake({ onProgress: (fraction) => fractions.push(fraction) });

        expect([fractions[0], fractions.at(-1)]).toEqual([0, 1]);
        expect(fractions).toEqual([...new Set(fractions)].sort((first, second) => first - second));
    });

    it('lets a timer run between two steps', async () => {
        const events: string[] = [];
        const onProgress = () => {
            events.push('step');
            setTimeout(() => events.push('timer'), 0);
        };

        await createFixture().renderTake({ onProgress });

        expect(events.slice(0, 5)).toEqual(['step', 'timer', 'step', 'timer', 'step']);
    });

    it('has no file under the final name until it resolves', async () => {
        const { fileStorage, take, renderTake } = createFixture();
        const path = getRetunedPath(take.id, frames.tuning.settings);
        const fileSizes = new Set();

        await expect(renderTake({ onProgress: () => fileSizes.add(fileStorage.cache.getFileSize(path)) })).resolves.toBe(path);

        expect([...fileSizes]).toEqual([null]);
    });

    it('leaves one file, whose name starts with the take id', async () => {
        const { renderTake, listRetunedFiles } = createFixture();

        await renderTake();

        expect(listRetunedFiles()).toEqual([expect.stringMatching(/^take.*\.wav$/)]);
    });

    it('closes its files', async () => {
        const { fileStorage, renderTake } = createFixture();

        await renderTake();

        expect(fileStorage.countOpenHandles()).toBe(0);
    });

    describe.each([
        { cause: 'an abort', renderTake: renderAndAbort, expectedMessage: 'aborted' },
        { cause: 'a full disk', renderTake: renderOntoFullDisk, expectedMessage: 'Disk full' },
        { cause: 'missing audio', renderTake: renderWithoutAudio, expectedMessage: 'not found' },
    ])('on $cause', ({ renderTake, expectedMessage }) => {
        it('rejects and leaves no file', async () => {
            const fixture = createFixture();

            await expect(renderTake(fixture)).rejects.toThrow(expectedMessage);

            expect(fixture.listRetunedFiles()).toEqual([]);
        });

        it('closes its files', async () => {
            const fixture = createFixture();

            await expect(renderTake(fixture)).rejects.toThrow();

            expect(fixture.fileStorage.countOpenHandles()).toBe(0);
        });
    });
});
