/** A double of react-native-audio-api 0.13, modelled on its iOS and Android source. It follows `Platform.OS`. */
import { Platform } from 'react-native';
import type { AudioDeviceInfo, AudioDevicesInfo, AudioRecorderCallbackOptions, SessionOptions } from 'react-native-audio-api';

type AudioReadyListener = (event: { buffer: { getChannelData(channel: number): Float32Array } }) => void;
type InterruptionListener = (event: { type: 'began' | 'ended' }) => void;

const IS_IOS = Platform.OS === 'ios';
/** A start takes longer than a stop, so calls that are not serialised take effect out of order. */
const START_DURATION_MS = 30;
const CALL_DURATION_MS = 5;

export const BUILT_IN_INPUT = IS_IOS
    ? { id: 'Built-In Microphone', name: 'iPhone Microphone', category: 'MicrophoneBuiltIn' }
    : { id: '15', name: 'Pixel 8', category: 'Built-in Mic' };
export const USB_INPUT = { id: '40', name: 'USB Microphone', category: IS_IOS ? 'USBAudio' : 'Other (11)' };
const TELEPHONY_INPUT = { id: '16', name: 'Pixel 8', category: 'Other (18)' };

function createInitialState() {
    return {
        /** The system routes the last one. */
        inputs: [BUILT_IN_INPUT] as AudioDeviceInfo[],
        shouldRefuseActivation: false,
        shouldFailStart: false,
        callLog: [] as string[],
        sessionOptions: { iosCategory: 'playback' } as SessionOptions,
        isSessionActive: false,
        isObservingInterruptions: false,
        isRecording: false,
        callbackOptions: null as AudioRecorderCallbackOptions | null,
        audioReadyListener: null as AudioReadyListener | null,
        errorListener: null as (() => void) | null,
        interruptionListeners: [] as InterruptionListener[],
    };
}

export const audioApiState = createInitialState();

export function resetAudioApi(): void {
    Object.assign(audioApiState, createInitialState());
}

/** Delivers a sine in the format that `onAudioReady` requested. */
export function emitNativeTone(frequencyHz: number, durationSec: number): void {
    const { isRecording, callbackOptions, audioReadyListener } = audioApiState;
    if (!isRecording || !callbackOptions || !audioReadyListener) return;
    const { sampleRate, bufferLength } = callbackOptions;
    const { PI, sin } = Math;
    for (let offset = 0; offset < durationSec * sampleRate; offset += bufferLength) {
        const samples = new Float32Array(bufferLength).map(
            (_, index) => sin((2 * PI * frequencyHz * (offset + index)) / sampleRate) / 2
        );
        audioReadyListener({ buffer: { getChannelData: () => samples } });
    }
}

export function emitNativeInterruption(type: 'began' | 'ended'): void {
    if (audioApiState.isObservingInterruptions) audioApiState.interruptionListeners.forEach((listener) => listener({ type }));
}

function runNativeCall(name: string, durationMs = CALL_DURATION_MS): Promise<void> {
    audioApiState.callLog.push(name);
    return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export const AudioManager = {
    setAudioSessionOptions(options: SessionOptions) {
        audioApiState.callLog.push(`setAudioSessionOptions(${options.iosCategory}, ${options.iosMode})`);
        audioApiState.sessionOptions = options;
    },
    async setAudioSessionActivity(isActive: boolean) {
        await runNativeCall(`setAudioSessionActivity(${isActive})`);
        if (isActive && audioApiState.shouldRefuseActivation) throw new Error('Failed to set audio session active state');
        audioApiState.isSessionActive = isActive;
        if (IS_IOS && !isActive) audioApiState.isRecording = false;
    },
    observeAudioInterruptions(isObserving: boolean) {
        audioApiState.callLog.push(`observeAudioInterruptions(${isObserving})`);
        audioApiState.isObservingInterruptions = isObserving;
    },
    addSystemEventListener(_name: 'interruption', listener: InterruptionListener) {
        audioApiState.interruptionListeners.push(listener);
    },
    async getDevicesInfo(): Promise<Pick<AudioDevicesInfo, 'currentInputs' | 'availableInputs'>> {
        await runNativeCall('getDevicesInfo');
        const { inputs, isSessionActive, sessionOptions } = audioApiState;
        if (!IS_IOS) return { currentInputs: [], availableInputs: [TELEPHONY_INPUT, ...inputs] };
        const availableInputs = isSessionActive && sessionOptions.iosCategory === 'playAndRecord' ? inputs : [];
        return { currentInputs: availableInputs.slice(-1), availableInputs };
    },
};

export class AudioRecorder {
    onAudioReady(options: AudioRecorderCallbackOptions, listener: AudioReadyListener) {
        audioApiState.callLog.push('onAudioReady');
        audioApiState.callbackOptions = options;
        audioApiState.audioReadyListener = listener;
    }

    onError(listener: () => void) {
        audioApiState.callLog.push('onError');
        audioApiState.errorListener = listener;
    }

    async start() {
        await runNativeCall('start', START_DURATION_MS);
        if (audioApiState.isRecording) return { status: 'error', message: 'Recorder is already recording' };
        if (audioApiState.shouldFailStart) return { status: 'error', message: 'Failed to open audio stream' };
        audioApiState.isRecording = true;
        return { status: 'success' };
    }

    async stop() {
        await runNativeCall('stop');
        if (!audioApiState.isRecording) return { status: 'error', message: 'Recorder is not in recording state.' };
        Object.assign(audioApiState, { isRecording: false, audioReadyListener: null, errorListener: null });
        return { status: 'success' };
    }
}
