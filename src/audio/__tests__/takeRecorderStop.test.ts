import { setAppState } from '../../../test/fakes/fakeAppState';
import { createSilence, createTone } from '../../../test/signals';
import { flushPromises, startRecording } from './captureFixture';

const TONE = createTone(440, 0.5);

describe('an external cause', () => {
    it.each([
        ['a call', 'INTERRUPTION', ({ audioSource }) => audioSource.emitInterruption('BEGAN')],
        ['the background', 'BACKGROUND', () => setAppState('background')],
        ['leaving the screen', 'USER', ({ release }) => release()],
        ['an input change', 'INPUT_CHANGED', ({ audioSource }) => audioSource.emitInterruption('INPUT_CHANGED')],
        ['a stream failure', 'INPUT_LOST', ({ audioSource }) => audioSource.emitInterruption('STREAM_FAILED')],
        ['a stream without buffers', 'INPUT_LOST', () => jest.advanceTimersByTime(3000)],
    ])('%s saves the take with its pitch intact, as %s', async (_description, reason, triggerCause) => {
        const fixture = await startRecording();
        fixture.audioSource.emitSamples(TONE);

        triggerCause(fixture);
        await jest.advanceTimersByTimeAsync(500);
        fixture.audioSource.emitSamples(createTone(479, 0.1));

        expect(fixture.results).toMatchObject([{ reason, take: { status: 'SAVED', durationMs: 500, purePct: 100 } }]);
    });

    it('closes the files synchronously on background', async () => {
        const { audioSource, fileStorage } = await startRecording();
        audioSource.emitSamples(TONE);

        setAppState('background');

        expect(fileStorage.countOpenHandles()).toBe(0);
    });

    it('keeps recording while the app is inactive', async () => {
        const { audioSource, recorder } = await startRecording();

        setAppState('inactive');
        audioSource.emitSamples(TONE);
        setAppState('active');
        await flushPromises();

        expect(recorder.getProgress().elapsedMs).toBeCloseTo(500);
    });

    it('gives one take and the first reason for several causes at once', async () => {
        const { audioSource, recorder, results } = await startRecording();
        audioSource.emitSamples(TONE);

        audioSource.emitInterruption('BEGAN');
        setAppState('background');
        recorder.stopRecording();
        await flushPromises();

        expect(results).toMatchObject([{ reason: 'INTERRUPTION' }]);
    });
});

describe('silence', () => {
    it('stops 3 s after the last sound', async () => {
        const { audioSource, results } = await startRecording({ timeoutSec: 3 });

        [createSilence(2), TONE, createSilence(4)].forEach((samples) => audioSource.emitSamples(samples));
        await flushPromises();

        expect(results).toMatchObject([{ reason: 'SILENCE', take: { durationMs: expect.closeTo(5500, -2) } }]);
    });

    it('counts down from the start when there was no sound', async () => {
        const { audioSource, recorder } = await startRecording({ timeoutSec: 3 });

        audioSource.emitSamples(createSilence(1));

        expect(recorder.getProgress().silenceRemainingMs).toBeCloseTo(2000);
    });

    it('keeps recording when the timeout is off', async () => {
        const { audioSource, recorder } = await startRecording({ timeoutSec: null });

        audioSource.emitSamples(createSilence(6));

        expect(recorder.getProgress()).toMatchObject({ silenceRemainingMs: null });
    });

    it.each([
        ['NORMAL', ['SILENCE']],
        ['HIGH', []],
    ] as const)('applies the gate of %s sensitivity to a tone at -55 dBFS', async (sensitivity, expectedReasons) => {
        const { audioSource, results } = await startRecording({ timeoutSec: 1, sensitivity });

        audioSource.emitSamples(createTone(440, 1.2, { amplitude: Math.SQRT2 * 10 ** (-55 / 20) }));
        await flushPromises();

        expect(results.map((result) => result.reason)).toEqual(expectedReasons);
    });
});

describe('limits', () => {
    it('stops at exactly 10 minutes', async () => {
        const { audioSource, fileStorage, results } = await startRecording({ timeoutSec: null });
        const samples = createSilence(7);

        for (let elapsedSec = 0; elapsedSec < 610; elapsedSec += 7) audioSource.emitSamples(samples, samples.length);
        // Grading a long take yields to the event loop between its steps.
        await jest.advanceTimersByTimeAsync(100);

        expect(results).toMatchObject([{ reason: 'TIME_LIMIT', take: { durationMs: 600_000 } }]);
        expect(fileStorage.documents.getFileSize(results[0].take.audioUri)).toBe(44 + 600 * 44100 * 2);
    });

    it('stops within 1 s when free space runs low', async () => {
        const { audioSource, fileStorage, results } = await startRecording();
        audioSource.emitSamples(createSilence(2.5));

        fileStorage.setFreeBytes(1_000_000);
        audioSource.emitSamples(createSilence(1));
        await flushPromises();

        expect(results).toMatchObject([{ reason: 'LOW_STORAGE', take: { status: 'SAVED' } }]);
    });

    it('saves the audio from before a failed write', async () => {
        const { audioSource, fileStorage, results } = await startRecording();
        jest.spyOn(fileStorage, 'getFreeBytes').mockReturnValue(Infinity);
        audioSource.emitSamples(createTone(440, 2));

        fileStorage.setFreeBytes(0);
        audioSource.emitSamples(createSilence(2));
        await flushPromises();

        expect(results).toMatchObject([
            { reason: 'WRITE_FAILED', take: { status: 'SAVED', durationMs: expect.closeTo(2000, -3) } },
        ]);
    });
});
