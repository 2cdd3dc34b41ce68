import { concatenateSamples, createSilence, createTone } from '../../../test/signals';
import { createPitchDetector } from '../../dsp/detector/pitchDetector';
import { DEFAULT_SETTINGS } from '../../storage/settings';
import { decodeWav } from '../../storage/wav';
import { acquireCapture, createCaptureFixture, flushPromises, startRecording } from './captureFixture';

const TONE = createTone(440, 0.5);

describe('recording', () => {
    it('saves what was played between start and stop', async () => {
        const { audioSource, recorder, results } = await startRecording();

        audioSource.emitSamples(TONE);
        recorder.stopRecording();
        audioSource.emitSamples(TONE);
        await flushPromises();

        expect(results).toMatchObject([
            { reason: 'USER', take: { name: 'Take 1', status: 'SAVED', durationMs: 500, purePct: 100 } },
        ]);
    });

    it('leaves the capture running', async () => {
        const { recorder, statuses } = await startRecording();

        recorder.stopRecording();
        await flushPromises();

        expect(statuses).toEqual([]);
    });

    it.each([128, 1000, 4410])(
        'stores the frames of its own audio when it starts mid-hop, with buffers of %i',
        async (bufferSize) => {
            const { audioSource, fileStorage, recorder, results, takeRepository } = await acquireCapture();
            audioSource.emitSamples(createTone(220, 0.13), bufferSize);

            await recorder.startRecording(DEFAULT_SETTINGS);
            audioSource.emitSamples(
                concatenateSamples(createTone(440, 0.1, { amplitude: 0.05 }), createTone(440, 0.1)),
                bufferSize
            );
            recorder.stopRecording();
            await flushPromises();

            const [{ take }] = results;
            const samples = decodeWav(fileStorage.readUri(fileStorage.documents.getFileUri(take.audioUri)));
            const expectedLevels = [...createPitchDetector().processSamples(samples).rmsDb];
            const { rmsDb } = await takeRepository.loadFrames(take);
            expect([...rmsDb]).toEqual(expectedLevels.map((levelDb) => expect.closeTo(levelDb, 1)));
        }
    );

    it('loses no audio while beginTake is pending', async () => {
        const { audioSource, recorder, results } = await acquireCapture();

        const startResult = recorder.startRecording(DEFAULT_SETTINGS);
        audioSource.emitSamples(TONE);
        await startResult;
        audioSource.emitSamples(TONE);
        recorder.stopRecording();
        await flushPromises();

        expect(results[0].take.durationMs).toBe(1000);
    });

    it('leaves no listener or file handle after 200 cycles', async () => {
        const { audioSource, capture, fileStorage, recorder, results } = await acquireCapture();
        const subscriptions = new Set();
        for (const methodName of ['onChunk', 'onStreamEnd']) {
            const subscribe = capture[methodName];
            capture[methodName] = (listener) => {
                const unsubscribe = subscribe(listener);
                subscriptions.add(unsubscribe);
                return () => subscriptions.delete(unsubscribe) && unsubscribe();
            };
        }

        for (let cycleIndex = 0; cycleIndex < 200; cycleIndex++) {
            await recorder.startRecording(DEFAULT_SETTINGS);
            audioSource.emitSamples(createSilence(0.05));
            recorder.stopRecording();
        }
        await flushPromises();

        expect(results).toHaveLength(200);
        expect(subscriptions.size).toBe(0);
        expect(fileStorage.countOpenHandles()).toBe(0);
    });
});

describe('progress', () => {
    it('takes the elapsed time from the sample count and not from the clock', async () => {
        const { audioSource, recorder } = await startRecording();

        audioSource.emitSamples(TONE);
        await jest.advanceTimersByTimeAsync(2000);

        expect(recorder.getProgress()).toMatchObject({ takeName: 'Take 1', elapsedMs: expect.closeTo(500) });
    });

    it('starts at the first hop boundary after the earlier samples', async () => {
        const { audioSource, recorder } = await acquireCapture();
        audioSource.emitSamples(new Float32Array(10 * 512 + 1));

        await recorder.startRecording(DEFAULT_SETTINGS);

        expect(recorder.getProgress().startFrameIndex).toBe(11);
    });

    it('starts at the end of the history after a capture restart', async () => {
        const { audioSource, capture, recorder } = await acquireCapture();
        audioSource.emitSamples(TONE);
        capture.restart();
        await flushPromises();

        await recorder.startRecording(DEFAULT_SETTINGS);

        expect(recorder.getProgress().startFrameIndex).toBe(capture.history.getEndIndex());
    });

    it('is null after the stop', async () => {
        const { recorder } = await startRecording();

        recorder.stopRecording();

        expect(recorder.getProgress()).toBeNull();
    });
});

describe('refusal', () => {
    it.each([
        [49_999_999, 'LOW_STORAGE'],
        [50_000_000, 'STARTED'],
    ])('with %i free bytes gives %s', async (freeBytes, expectedResult) => {
        const { fileStorage, recorder } = await acquireCapture();
        fileStorage.setFreeBytes(freeBytes);

        expect(await recorder.startRecording(DEFAULT_SETTINGS)).toBe(expectedResult);
    });

    it('gives FAILED and stores nothing unless the capture is running', async () => {
        const { keyValueStorage, recorder } = createCaptureFixture();

        expect(await recorder.startRecording(DEFAULT_SETTINGS)).toBe('FAILED');
        expect(await keyValueStorage.getAllKeys()).toEqual([]);
    });

    it('can start again after beginTake rejects', async () => {
        const { recorder, takeRepository } = await acquireCapture();
        jest.spyOn(takeRepository, 'beginTake').mockRejectedValueOnce(new Error('Disk full'));

        const startResults = [await recorder.startRecording(DEFAULT_SETTINGS), await recorder.startRecording(DEFAULT_SETTINGS)];

        expect(startResults).toEqual(['FAILED', 'STARTED']);
    });
});

describe('overlapping calls', () => {
    it('begins one take for a double start', async () => {
        const { recorder, takeRepository } = await acquireCapture();
        const beginTake = jest.spyOn(takeRepository, 'beginTake');

        const startResults = await Promise.all([
            recorder.startRecording(DEFAULT_SETTINGS),
            recorder.startRecording(DEFAULT_SETTINGS),
        ]);

        expect(startResults).toEqual(['STARTED', 'STARTED']);
        expect(beginTake).toHaveBeenCalledTimes(1);
    });

    it('finishes once for a double stop', async () => {
        const { audioSource, recorder, results } = await startRecording();
        audioSource.emitSamples(TONE);

        recorder.stopRecording();
        recorder.stopRecording();
        await flushPromises();

        expect(results).toHaveLength(1);
    });

    it('saves the samples before a stop that arrives while starting', async () => {
        const { audioSource, recorder, results } = await acquireCapture();

        void recorder.startRecording(DEFAULT_SETTINGS);
        audioSource.emitSamples(TONE);
        recorder.stopRecording();
        audioSource.emitSamples(TONE);
        await flushPromises();

        expect(results).toMatchObject([{ reason: 'USER', take: { durationMs: 500 } }]);
    });

    it('keeps the next recording when a stopped one fails to begin', async () => {
        const { recorder, takeRepository } = await acquireCapture();
        jest.spyOn(takeRepository, 'beginTake').mockRejectedValueOnce(new Error('Disk full'));

        void recorder.startRecording(DEFAULT_SETTINGS);
        recorder.stopRecording();
        await recorder.startRecording(DEFAULT_SETTINGS);

        expect(recorder.getProgress()).toMatchObject({ takeName: 'Take 1' });
    });

    it('keeps no take when it stops before any sample', async () => {
        const { fileStorage, recorder, results } = await acquireCapture();
        const initialFreeBytes = fileStorage.getFreeBytes();

        void recorder.startRecording(DEFAULT_SETTINGS);
        recorder.stopRecording();
        await flushPromises();

        expect(results).toEqual([{ reason: 'USER', take: null }]);
        expect(fileStorage.getFreeBytes()).toBe(initialFreeBytes);
    });
});
