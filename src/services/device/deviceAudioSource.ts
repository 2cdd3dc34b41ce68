import { AudioManager, AudioRecorder } from 'react-native-audio-api';
import { SAMPLE_RATE_HZ } from '../../dsp/frames';
import type { AudioInterruption, AudioSource, AudioStartResult } from '../audioSource';
import { createEmitter } from '../emitter';
import type { AudioSession, AudioSessionOwner } from './audioSession';
import { getInputRoute, type InputRoute } from './inputDevices';
import { createSampleRateConverter } from './sampleRateConverter';

const BUFFER_LENGTH = 1024;

/**
 * Android has no route event, and after a change the library keeps the old device's converter, which can shift the pitch.
 * The interval limits how much of that audio reaches a take.
 */
const ROUTE_POLL_INTERVAL_MS = 250;

/**
 * A USB interface may run at 96 or 192 kHz. The library's Android converter drops samples between those rates and 44.1 kHz,
 * which reads 4 cents sharp or more. It drops none on the way to 48 kHz, so the adapter converts the rest.
 */
const ANDROID_USB_SAMPLE_RATE_HZ = 48000;

/** Makes iOS list its inputs without pausing other apps. */
const ROUTE_QUERY_OWNER: AudioSessionOwner = {
    options: {
        iosCategory: 'playAndRecord',
        iosMode: 'default',
        iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
    },
};

export function createDeviceAudioSource(session: AudioSession): AudioSource {
    const recorder = new AudioRecorder();
    const bufferEmitter = createEmitter<Float32Array>();
    const interruptionEmitter = createEmitter<AudioInterruption>();
    const owner: AudioSessionOwner = {
        // `measurement` turns off gain control and filtering. Bluetooth input is left out, since it is only 8 or 16 kHz.
        options: { iosCategory: 'playAndRecord', iosMode: 'measurement', iosOptions: ['defaultToSpeaker'] },
        handlePreemption: async () => {
            interruptionEmitter.emit('BEGAN');
            await stopRecorder();
        },
    };
    /** Null while the recorder is stopped. */
    let activeRoute: InputRoute | null = null;
    let lastRoute: InputRoute | null = null;
    let routePollTimer: ReturnType<typeof setInterval> | undefined;

    async function startRecorder(): Promise<AudioStartResult> {
        await session.activate(owner);
        const route = await getInputRoute();
        lastRoute = route;
        if (!route) return 'NO_DEVICE';

        AudioManager.observeAudioInterruptions(true);
        registerCallbacks(route.isAndroidUsb ? ANDROID_USB_SAMPLE_RATE_HZ : SAMPLE_RATE_HZ);
        const { status } = await recorder.start();
        if (status === 'error') return 'FAILED';

        activeRoute = route;
        routePollTimer = setInterval(() => checkRoute(route), ROUTE_POLL_INTERVAL_MS);
        return 'STARTED';
    }

    /** Runs before every start, because `recorder.stop` unregisters both callbacks. */
    function registerCallbacks(sampleRate: number): void {
        const convertSamples = createSampleRateConverter(sampleRate, SAMPLE_RATE_HZ);
        recorder.onAudioReady({ sampleRate, bufferLength: BUFFER_LENGTH, channelCount: 1 }, ({ buffer }) =>
            bufferEmitter.emit(convertSamples(buffer.getChannelData(0)))
        );
        recorder.onError(() => interruptionEmitter.emit('STREAM_FAILED'));
    }

    async function checkRoute(expectedRoute: InputRoute): Promise<void> {
        const route = await getInputRoute();
        if (activeRoute === expectedRoute && route?.key !== expectedRoute.key) {
            clearInterval(routePollTimer);
            interruptionEmitter.emit('INPUT_CHANGED');
        }
    }

    async function stopRecorder(): Promise<void> {
        if (!activeRoute) return;
        activeRoute = null;
        clearInterval(routePollTimer);
        await recorder.stop();
        await releaseSession();
    }

    async function releaseSession(): Promise<void> {
        AudioManager.observeAudioInterruptions(false);
        await session.deactivate(owner);
    }

    async function startCapture(): Promise<AudioStartResult> {
        if (activeRoute) return 'STARTED';
        const result = await startRecorder().catch(() => 'FAILED' as const);
        if (result !== 'STARTED') await releaseSession();
        return result;
    }

    /** During playback or a call, iOS lists no inputs, so the name is the last known one. */
    async function getInputName(): Promise<string | null> {
        if (!session.isActive()) {
            lastRoute = await session
                .activate(ROUTE_QUERY_OWNER)
                .then(getInputRoute)
                .catch(() => lastRoute);
            await session.deactivate(ROUTE_QUERY_OWNER);
        }
        return lastRoute?.name ?? null;
    }

    AudioManager.addSystemEventListener('interruption', ({ type }) =>
        interruptionEmitter.emit(type === 'began' ? 'BEGAN' : 'ENDED')
    );

    return {
        start: () => session.enqueueTask(startCapture),
        stop: () => session.enqueueTask(stopRecorder),
        onBuffer: bufferEmitter.subscribe,
        onInterruption: interruptionEmitter.subscribe,
        getInputName: () => session.enqueueTask(getInputName),
    };
}
