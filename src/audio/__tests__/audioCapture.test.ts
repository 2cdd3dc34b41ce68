import { setAppState } from '../../../test/fakes/fakeAppState';
import { createSilence, createTone } from '../../../test/signals';
import { acquireCapture, createCaptureFixture, flushPromises } from './captureFixture';

function readFrequencies({ history }) {
    return [...history.readFrames(history.getStartIndex(), history.getEndIndex()).freqHz].map(Math.round);
}

function acquireWithPermission(permissionStatus) {
    const fixture = createCaptureFixture();
    fixture.microphonePermission.setStatus(permissionStatus);
    return acquireCapture(fixture);
}

async function cycleThroughBackground() {
    setAppState('background');
    setAppState('active');
    await flushPromises();
}

describe('holders', () => {
    it('goes through STARTING to RUNNING on the first acquire', async () => {
        const { capture, statuses } = createCaptureFixture();

        capture.acquire();
        await flushPromises();

        expect(statuses).toEqual(['STARTING', 'RUNNING']);
    });

    it('closes the microphone after the last release', async () => {
        const { audioSource, release, statuses } = await acquireCapture();

        release();
        await jest.advanceTimersByTimeAsync(500);

        expect(audioSource.isRunning()).toBe(false);
        expect(statuses).toEqual(['IDLE']);
    });

    it('restarts nothing when the next screen acquires before the release', async () => {
        const { audioSource, capture, release } = await acquireCapture();
        const stop = jest.spyOn(audioSource, 'stop');

        capture.acquire();
        release();
        await jest.advanceTimersByTimeAsync(1000);

        expect(stop).not.toHaveBeenCalled();
    });

    it('restarts nothing when the next screen acquires just after the release', async () => {
        const { audioSource, capture, release } = await acquireCapture();
        const stop = jest.spyOn(audioSource, 'stop');

        release();
        await jest.advanceTimersByTimeAsync(50);
        capture.acquire();
        await jest.advanceTimersByTimeAsync(1000);

        expect(stop).not.toHaveBeenCalled();
    });

    it('counts a repeated release once', async () => {
        const { capture, release } = await acquireCapture();
        capture.acquire();

        release();
        release();
        await jest.advanceTimersByTimeAsync(1000);

        expect(capture.getStatus()).toBe('RUNNING');
    });
});

describe('detection', () => {
    it('appends the frames to the history before it emits their chunk', async () => {
        const { audioSource, capture } = await acquireCapture();
        const endIndexes = [];
        capture.onChunk(() => endIndexes.push(capture.history.getEndIndex()));

        audioSource.emitSamples(new Float32Array(3072), 1024);

        expect(endIndexes).toEqual([0, 1, 3]);
    });

    it('keeps the detector options across a restart', async () => {
        const { audioSource, capture } = await acquireCapture();
        capture.setDetectorOptions({ gateDb: -50, maximumFrequencyHz: 4300 });
        await cycleThroughBackground();

        audioSource.emitSamples(createTone(3136, 0.1));

        expect(readFrequencies(capture).at(-1)).toBe(3136);
    });

    it('computes no frame across the gap of a restart', async () => {
        const { audioSource, capture } = await acquireCapture();
        audioSource.emitSamples(createTone(440, 0.05));
        await cycleThroughBackground();

        audioSource.emitSamples(createTone(587, 0.05));

        expect(readFrequencies(capture)).toEqual([440, 587]);
    });
});

describe('app state', () => {
    it('stops the source in the background', async () => {
        const { audioSource } = await acquireCapture();

        setAppState('background');
        await jest.advanceTimersByTimeAsync(10_000);

        expect(audioSource.isRunning()).toBe(false);
    });

    it('restarts with one subscription in the foreground', async () => {
        const { audioSource, capture } = await acquireCapture();
        const chunkListener = jest.fn();
        capture.onChunk(chunkListener);
        await cycleThroughBackground();

        audioSource.emitSamples(createSilence(0.01));

        expect(chunkListener).toHaveBeenCalledTimes(1);
    });

    it('stays closed when the app enters the background during a start', async () => {
        const { audioSource, capture } = createCaptureFixture();

        capture.acquire();
        setAppState('background');
        await flushPromises();

        expect(audioSource.isRunning()).toBe(false);
    });

    it('stays closed in the foreground without a holder', async () => {
        const { audioSource } = createCaptureFixture();

        await cycleThroughBackground();

        expect(audioSource.isRunning()).toBe(false);
    });

    it('stops nothing while the app is inactive', async () => {
        const { audioSource } = await acquireCapture();

        setAppState('inactive');

        expect(audioSource.isRunning()).toBe(true);
    });
});

describe('permission', () => {
    it.each([
        ['UNDETERMINED', 'NEEDS_PERMISSION'],
        ['DENIED', 'PERMISSION_DENIED'],
    ])('reports %s as %s', async (permissionStatus, expectedStatus) => {
        const { capture } = await acquireWithPermission(permissionStatus);

        expect(capture.getStatus()).toBe(expectedStatus);
    });

    it.each([
        ['GRANTED', 'RUNNING'],
        ['DENIED', 'PERMISSION_DENIED'],
    ] as const)('goes from a prompt answered with %s straight to %s', async (promptResult, expectedStatus) => {
        const { capture, microphonePermission, statuses } = await acquireWithPermission('UNDETERMINED');
        microphonePermission.setPromptResult(promptResult);

        await capture.requestAccess();

        expect(statuses).toEqual([expectedStatus]);
    });

    it('starts after a prompt that Android reports as background', async () => {
        const { capture, statuses } = await acquireWithPermission('UNDETERMINED');

        const request = capture.requestAccess();
        setAppState('background');
        await request;
        setAppState('active');
        await flushPromises();

        expect(statuses).toEqual(['RUNNING']);
    });

    it('shows no prompt over a running stream', async () => {
        const { capture, microphonePermission } = await acquireCapture();
        const requestAccess = jest.spyOn(microphonePermission, 'requestAccess');

        await capture.requestAccess();

        expect(requestAccess).not.toHaveBeenCalled();
    });

    it('shows no prompt on acquire or on return to the foreground', async () => {
        const { microphonePermission } = await acquireWithPermission('UNDETERMINED');

        await cycleThroughBackground();

        expect(await microphonePermission.getStatus()).toBe('UNDETERMINED');
    });

    it('starts on return from granting the permission in system settings', async () => {
        const { capture, microphonePermission } = await acquireWithPermission('DENIED');

        microphonePermission.setStatus('GRANTED');
        await cycleThroughBackground();

        expect(capture.getStatus()).toBe('RUNNING');
    });

    it('reports FAILED when the permission query rejects', async () => {
        const fixture = createCaptureFixture();
        jest.spyOn(fixture.microphonePermission, 'getStatus').mockRejectedValue(new Error('No activity'));

        const { capture } = await acquireCapture(fixture);

        expect(capture.getStatus()).toBe('FAILED');
    });
});
