import { createSilence } from '../../../test/signals';
import { acquireCapture, createCaptureFixture, flushPromises } from './captureFixture';

const RETRY_WAIT_MS = 2500;

function acquireWithStartResult(startResult) {
    const fixture = createCaptureFixture();
    fixture.audioSource.setStartResult(startResult);
    return acquireCapture(fixture);
}

describe('interruptions', () => {
    it('resumes at once when the interruption ends', async () => {
        const { audioSource, statuses } = await acquireCapture();

        audioSource.emitInterruption('BEGAN');
        audioSource.emitInterruption('ENDED');
        await flushPromises();

        expect(statuses).toEqual(['INTERRUPTED', 'RUNNING']);
    });

    it('stays INTERRUPTED during a call, and resumes although ENDED never arrives', async () => {
        const { audioSource, statuses } = await acquireCapture();
        audioSource.setStartResult('FAILED');
        audioSource.emitInterruption('BEGAN');
        await jest.advanceTimersByTimeAsync(60_000);

        audioSource.setStartResult('STARTED');
        await jest.advanceTimersByTimeAsync(RETRY_WAIT_MS);

        expect(statuses).toEqual(['INTERRUPTED', 'RUNNING']);
    });

    it('restarts the source on an input change, without a status change', async () => {
        const { audioSource, statuses } = await acquireCapture();
        const start = jest.spyOn(audioSource, 'start');

        audioSource.emitInterruption('INPUT_CHANGED');
        await flushPromises();

        expect(start).toHaveBeenCalledTimes(1);
        expect(statuses).toEqual([]);
    });

    it('drops buffers of the old stream while its stop is pending', async () => {
        const { audioSource, capture } = await acquireCapture();
        jest.spyOn(audioSource, 'stop').mockReturnValue(new Promise(() => {}));

        audioSource.emitInterruption('INPUT_CHANGED');
        audioSource.emitSamples(createSilence(0.1));

        expect(capture.history.getEndIndex()).toBe(0);
    });

    it('ignores the result of a start that was pending when the interruption began', async () => {
        const fixture = createCaptureFixture();
        jest.spyOn(fixture.audioSource, 'start').mockReturnValue(new Promise((resolve) => setTimeout(resolve, 100, 'STARTED')));
        const { audioSource, statuses } = await acquireCapture(fixture);

        audioSource.emitInterruption('BEGAN');
        await jest.advanceTimersByTimeAsync(100);

        expect(statuses).toEqual(['INTERRUPTED']);
    });

    it('reports NO_DEVICE when the only input is removed', async () => {
        const { audioSource, statuses } = await acquireCapture();

        audioSource.setStartResult('NO_DEVICE');
        audioSource.emitInterruption('INPUT_CHANGED');
        await flushPromises();

        expect(statuses).toEqual(['NO_DEVICE']);
    });

    it('resumes after a stream failure', async () => {
        const { audioSource, statuses } = await acquireCapture();

        audioSource.emitInterruption('STREAM_FAILED');
        await jest.advanceTimersByTimeAsync(RETRY_WAIT_MS);

        expect(statuses).toEqual(['FAILED', 'RUNNING']);
    });

    it.each(['BEGAN', 'ENDED', 'INPUT_CHANGED', 'STREAM_FAILED'] as const)('ignores %s without a holder', async (interruption) => {
        const { audioSource, statuses } = createCaptureFixture();

        audioSource.emitInterruption(interruption);
        await jest.advanceTimersByTimeAsync(RETRY_WAIT_MS);

        expect(statuses).toEqual([]);
    });
});

describe.each(['NO_DEVICE', 'FAILED'])('after a start that gives %s', (startResult) => {
    it('keeps that status through the retries', async () => {
        const { capture, statuses } = await acquireWithStartResult(startResult);

        await jest.advanceTimersByTimeAsync(60_000);

        expect([capture.getStatus(), ...statuses]).toEqual([startResult]);
    });

    it('goes straight to RUNNING once a start succeeds', async () => {
        const { audioSource, statuses } = await acquireWithStartResult(startResult);

        audioSource.setStartResult('STARTED');
        await jest.advanceTimersByTimeAsync(RETRY_WAIT_MS);

        expect(statuses).toEqual(['RUNNING']);
    });

    it('goes through STARTING on restart', async () => {
        const { audioSource, capture, statuses } = await acquireWithStartResult(startResult);

        audioSource.setStartResult('STARTED');
        capture.restart();
        await flushPromises();

        expect(statuses.slice(-2)).toEqual(['STARTING', 'RUNNING']);
    });

    it('stops retrying after the release', async () => {
        const { release } = await acquireWithStartResult(startResult);

        release();
        await jest.advanceTimersByTimeAsync(500);

        expect(jest.getTimerCount()).toBe(0);
    });
});

describe('buffer timeout', () => {
    it('tolerates repeated 1 s gaps between buffers', async () => {
        const { audioSource, statuses } = await acquireCapture();

        for (let gapIndex = 0; gapIndex < 10; gapIndex++) {
            await jest.advanceTimersByTimeAsync(1000);
            audioSource.emitSamples(createSilence(0.01));
        }

        expect(statuses).toEqual([]);
    });

    it('tolerates a 30 s stall of the JavaScript thread', async () => {
        const { statuses } = await acquireCapture();

        jest.setSystemTime(Date.now() + 30_000);
        await jest.advanceTimersToNextTimerAsync();

        expect(statuses).toEqual([]);
    });

    it('stays FAILED while the restarted source delivers nothing', async () => {
        const { statuses } = await acquireCapture();

        await jest.advanceTimersByTimeAsync(60_000);

        expect(statuses).toEqual(['FAILED']);
    });

    it('returns to RUNNING with the first buffer after the restart', async () => {
        const { audioSource, statuses } = await acquireCapture();
        await jest.advanceTimersByTimeAsync(3000 + RETRY_WAIT_MS);

        audioSource.emitSamples(createSilence(0.01));

        expect(statuses).toEqual(['FAILED', 'RUNNING']);
    });
});
