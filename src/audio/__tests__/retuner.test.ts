import { createCopyingPitchShifter } from '../../../test/fakes/copyingPitchShifter';
import { createFailingPitchShifter } from '../../../test/fakes/failingPitchShifter';
import { installFakeAppState, setAppState } from '../../../test/fakes/fakeAppState';
import { createTone } from '../../../test/signals';
import type { FileStorage } from '../../services/fileStorage';
import { decodeWav } from '../../storage/wav';
import { createPitchShifter, type PitchShifter } from '../pitchShifter';
import { createRetuner } from '../retuner';
import { analyzeSamples, createRetuneFixture } from './retuneFixture';

const samples = createTone(435, 0.5);
const frames = analyzeSamples(samples);
const justFrames = analyzeSamples(samples, { temperament: 'JUST' });

function createFixture(createShifter: (fileStorage: FileStorage) => PitchShifter = createCopyingPitchShifter) {
    const fixture = createRetuneFixture();
    const { fileStorage } = fixture;
    const pitchShifter = { render: jest.fn(createShifter(fileStorage).render) };
    return {
        ...fixture,
        pitchShifter,
        take: fixture.saveTake('first', samples),
        retuner: createRetuner({ pitchShifter, fileStorage }),
    };
}

/** Starts a render that never settles and ignores its signal. */
function startStalledRender(signal?: AbortSignal) {
    const { retuner, pitchShifter, take } = createFixture(() => ({ render: () => new Promise(() => {}) }));
    const onRejected = jest.fn();
    retuner.renderRetunedUri(take, frames, { signal }).catch((error) => onRejected(error.message));
    return { onRejected, shifterOptions: pitchShifter.render.mock.calls[0][2] };
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllTimers();
    installFakeAppState();
});

describe('Retuner results', () => {
    it('resolves with the URI of the rendered file', async () => {
        const { retuner, fileStorage, take } = createFixture();

        const uri = await retuner.renderRetunedUri(take, frames);

        expect(decodeWav(fileStorage.readUri(uri)).length).toBe(samples.length);
    });

    it('forwards progress', async () => {
        const { retuner, take } = createFixture();
        const onProgress = jest.fn();

        await retuner.renderRetunedUri(take, frames, { onProgress });

        expect(onProgress).toHaveBeenCalledWith(1);
    });

    it('renders once for two requests with the same tuning', async () => {
        const { retuner, pitchShifter, take } = createFixture();

        await retuner.renderRetunedUri(take, frames);
        await retuner.renderRetunedUri(take, frames);

        expect(pitchShifter.render).toHaveBeenCalledTimes(1);
    });

    it('finds the result after a relaunch', async () => {
        const { retuner, pitchShifter, fileStorage, take } = createFixture();

        const uri = await retuner.renderRetunedUri(take, frames);

        expect(createRetuner({ pitchShifter, fileStorage }).findRetunedUri(take)).toBe(uri);
    });

    it('finds no result after the tuning changes', async () => {
        const { retuner, take } = createFixture();

        await retuner.renderRetunedUri(take, frames);

        expect(retuner.findRetunedUri({ ...take, tuningOverride: justFrames.tuning.settings })).toBeNull();
    });

    it('renders again after the system purges the file', async () => {
        const { retuner, pitchShifter, fileStorage, take } = createFixture();
        await retuner.renderRetunedUri(take, frames);

        fileStorage.cache.deleteFile(await pitchShifter.render.mock.results[0].value);
        await retuner.renderRetunedUri(take, frames);

        expect(pitchShifter.render).toHaveBeenCalledTimes(2);
    });

    it('keeps only the latest file', async () => {
        const { retuner, take, saveTake, listRetunedFiles } = createFixture();

        await retuner.renderRetunedUri(take, frames);
        await retuner.renderRetunedUri(take, justFrames);
        await retuner.renderRetunedUri(saveTake('second', samples), frames);

        expect(listRetunedFiles()).toEqual([expect.stringMatching(/^second/)]);
    });

    it('leaves no timer or app state listener', async () => {
        const { retuner, take } = createFixture();

        await retuner.renderRetunedUri(take, frames);
        setAppState('active');

        expect(jest.getTimerCount()).toBe(0);
    });
});

describe('Retuner failures', () => {
    it('rejects when the shifter fails', async () => {
        const { retuner, take } = createFixture(createFailingPitchShifter);

        await expect(retuner.renderRetunedUri(take, frames)).rejects.toThrow('Simulated render failure');
    });

    it('succeeds on a retry', async () => {
        const { retuner, pitchShifter, take } = createFixture();
        pitchShifter.render.mockImplementationOnce(createFailingPitchShifter().render);
        await expect(retuner.renderRetunedUri(take, frames)).rejects.toThrow();

        const uri = await retuner.renderRetunedUri(take, frames);

        expect(retuner.findRetunedUri(take)).toBe(uri);
    });

    it('rejects without rendering when the file would not fit', async () => {
        const { retuner, pitchShifter, fileStorage, take } = createFixture();
        fileStorage.setFreeBytes(40_000);

        await expect(retuner.renderRetunedUri(take, frames)).rejects.toThrow('free bytes');

        expect(pitchShifter.render).not.toHaveBeenCalled();
    });
});

describe('Retuner timeout', () => {
    it('rejects after 10 s without progress', async () => {
        const { onRejected } = startStalledRender();

        await jest.advanceTimersByTimeAsync(9_999);
        expect(onRejected).not.toHaveBeenCalled();
        await jest.advanceTimersByTimeAsync(1);

        expect(onRejected).toHaveBeenCalledWith(expect.stringContaining('no progress'));
    });

    it('aborts the shifter', async () => {
        const { shifterOptions } = startStalledRender();

        await jest.advanceTimersByTimeAsync(10_000);

        expect(shifterOptions?.signal?.aborted).toBe(true);
    });

    it('counts from the latest progress', async () => {
        const { onRejected, shifterOptions } = startStalledRender();

        await jest.advanceTimersByTimeAsync(9_000);
        shifterOptions?.onProgress?.(0.5);
        await jest.advanceTimersByTimeAsync(9_000);

        expect(onRejected).not.toHaveBeenCalled();
    });

    it('does not count time in the background', async () => {
        const { onRejected } = startStalledRender();

        setAppState('background');
        await jest.advanceTimersByTimeAsync(60_000);
        setAppState('active');
        await jest.advanceTimersByTimeAsync(9_000);

        expect(onRejected).not.toHaveBeenCalled();
    });

    it('counts again in the foreground', async () => {
        const { onRejected } = startStalledRender();

        setAppState('background');
        setAppState('active');
        await jest.advanceTimersByTimeAsync(10_000);

        expect(onRejected).toHaveBeenCalled();
    });
});

describe('Retuner cancellation', () => {
    it('rejects at once, even when the shifter ignores its signal', async () => {
        const controller = new AbortController();
        const { onRejected } = startStalledRender(controller.signal);

        controller.abort();
        await jest.advanceTimersByTimeAsync(0);

        expect(onRejected).toHaveBeenCalledWith(expect.stringContaining('aborted'));
    });

    it('rejects a signal that is already aborted', async () => {
        const { retuner, take } = createFixture();
        const controller = new AbortController();
        controller.abort();

        await expect(retuner.renderRetunedUri(take, frames, { signal: controller.signal })).rejects.toThrow('aborted');
    });

    it('completes a render of the same take that starts right after an abort', async () => {
        const { retuner, fileStorage, take } = createFixture(createPitchShifter);
        const controller = new AbortController();
        retuner.renderRetunedUri(take, frames, { signal: controller.signal }).catch(() => {});

        controller.abort();
        const secondRender = retuner.renderRetunedUri(take, frames);
        await jest.runAllTimersAsync();

        expect(decodeWav(fileStorage.readUri(await secondRender)).length).toBe(samples.length);
    });

    it('aborts a running render when another one starts', async () => {
        const { retuner, take } = createFixture(createPitchShifter);

        const results = Promise.allSettled([retuner.renderRetunedUri(take, frames), retuner.renderRetunedUri(take, justFrames)]);
        await jest.runAllTimersAsync();

        expect((await results).map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
    });
});
