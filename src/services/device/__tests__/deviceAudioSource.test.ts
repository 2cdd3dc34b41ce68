import { Platform } from 'react-native';
import {
    audioApiState,
    BUILT_IN_INPUT,
    emitNativeInterruption,
    emitNativeTone,
    USB_INPUT,
} from '../../../../test/doubles/audioApiDouble';
import { concatenateSamples } from '../../../../test/signals';
import { createPitchDetector } from '../../../dsp/detector/pitchDetector';
import { completeNativeCalls, createDeviceFixture } from './deviceFixture';

async function startSource() {
    const fixture = createDeviceFixture();
    await completeNativeCalls(fixture.audioSource.start());
    return fixture;
}

describe('start and stop', () => {
    it('activates the session and registers the callbacks before it starts the recorder', async () => {
        await startSource();

        expect(audioApiState.callLog).toEqual([
            'setAudioSessionOptions(playAndRecord, measurement)',
            'setAudioSessionActivity(true)',
            'getDevicesInfo',
            'observeAudioInterruptions(true)',
            'onAudioReady',
            'onError',
            'start',
        ]);
    });

    it('stops the recorder before it deactivates the session', async () => {
        const { audioSource } = await startSource();
        audioApiState.callLog = [];

        await completeNativeCalls(audioSource.stop());

        expect(audioApiState.callLog).toEqual(['stop', 'observeAudioInterruptions(false)', 'setAudioSessionActivity(false)']);
    });

    it('delivers buffers after a restart, although stop drops the callbacks', async () => {
        const { audioSource, buffers } = await startSource();
        await completeNativeCalls(Promise.all([audioSource.stop(), audioSource.start()]));

        emitNativeTone(440, 0.02);

        expect(buffers).toHaveLength(1);
    });

    it('ends stopped when stop is called during start', async () => {
        const { audioSource } = createDeviceFixture();

        await completeNativeCalls(Promise.all([audioSource.start(), audioSource.stop()]));

        expect(audioApiState).toMatchObject({ isRecording: false, isSessionActive: false });
    });

    it('reports STARTED for a second start', async () => {
        const { audioSource } = await startSource();

        expect(await completeNativeCalls(audioSource.start())).toBe('STARTED');
    });

    it('leaves no timer after stop', async () => {
        const { audioSource } = await startSource();

        await completeNativeCalls(audioSource.stop());

        expect(jest.getTimerCount()).toBe(0);
    });
});

describe.each([
    ['the recorder resolves with an error', { shouldFailStart: true }, 'FAILED'],
    ['session activation rejects', { shouldRefuseActivation: true }, 'FAILED'],
    ['no input is a microphone', { inputs: [] }, 'NO_DEVICE'],
])('when %s', (_description, nativeState, expectedResult) => {
    beforeEach(() => Object.assign(audioApiState, nativeState));

    it(`reports ${expectedResult}`, async () => {
        expect(await completeNativeCalls(createDeviceFixture().audioSource.start())).toBe(expectedResult);
    });

    it('releases the session and the audio focus', async () => {
        await startSource();

        expect(audioApiState).toMatchObject({ isSessionActive: false, isObservingInterruptions: false });
    });
});

describe('interruptions', () => {
    it('forwards system interruptions', async () => {
        const { interruptions } = await startSource();

        emitNativeInterruption('began');
        emitNativeInterruption('ended');

        expect(interruptions).toEqual(['BEGAN', 'ENDED']);
    });

    it('reports a recorder error as STREAM_FAILED', async () => {
        const { interruptions } = await startSource();

        audioApiState.errorListener();

        expect(interruptions).toEqual(['STREAM_FAILED']);
    });

    it.each([
        ['an added input', [BUILT_IN_INPUT, USB_INPUT], ['INPUT_CHANGED']],
        ['a removed input', [], ['INPUT_CHANGED']],
        ['unchanged inputs', [BUILT_IN_INPUT], []],
    ])('polls the route and handles %s', async (_description, inputs, expectedInterruptions) => {
        const { interruptions } = await startSource();

        audioApiState.inputs = inputs;
        await jest.advanceTimersByTimeAsync(1000);

        expect(interruptions).toEqual(expectedInterruptions);
    });
});

describe('sample rate', () => {
    it('requests 44.1 kHz mono from the built-in microphone', async () => {
        await startSource();

        expect(audioApiState.callbackOptions).toMatchObject({ sampleRate: 44100, channelCount: 1 });
    });

    it('requests 48 kHz from a USB input on Android only', async () => {
        audioApiState.inputs = [BUILT_IN_INPUT, USB_INPUT];

        await startSource();

        expect(audioApiState.callbackOptions.sampleRate).toBe(Platform.select({ android: 48000, ios: 44100 }));
    });

    it('delivers a USB input at 44.1 kHz with its pitch intact', async () => {
        audioApiState.inputs = [BUILT_IN_INPUT, USB_INPUT];
        const { buffers } = await startSource();

        emitNativeTone(440, 0.2);

        const { freqHz } = createPitchDetector().processSamples(concatenateSamples(...buffers));
        expect(freqHz.at(-1)).toBeCloseTo(440, 1);
    });
});

describe('getInputName', () => {
    it.each([
        [
            'the built-in microphone',
            [BUILT_IN_INPUT],
            Platform.select({ android: 'Built-in microphone', ios: 'iPhone Microphone' }),
        ],
        ['an external microphone', [BUILT_IN_INPUT, USB_INPUT], 'USB Microphone'],
        ['no microphone', [], null],
    ])('reports %s while stopped', async (_description, inputs, expectedName) => {
        audioApiState.inputs = inputs;

        expect(await completeNativeCalls(createDeviceFixture().audioSource.getInputName())).toBe(expectedName);
    });

    it('leaves the microphone closed and the session inactive', async () => {
        await completeNativeCalls(createDeviceFixture().audioSource.getInputName());

        expect(audioApiState).toMatchObject({ isRecording: false, isSessionActive: false });
    });

    it('does not disturb a running recorder', async () => {
        const { audioSource } = await startSource();

        await completeNativeCalls(audioSource.getInputName());

        expect(audioApiState).toMatchObject({ isRecording: true, sessionOptions: { iosMode: 'measurement' } });
    });
});
