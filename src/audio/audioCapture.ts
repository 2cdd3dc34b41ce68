import { AppState, type AppStateStatus } from 'react-native';
import type { AudioInterruption } from '../services/audioSource';
import { createEmitter, type Unsubscribe } from '../services/emitter';
import type { Services } from '../services/services';
import { createSamplePipeline, type DetectedStream } from './samplePipeline';
import { createWatchdog } from './watchdog';

/** Covers the gap between one screen's release and the next screen's acquire. */
const RELEASE_DELAY_MS = 200;
const RETRY_INTERVAL_MS = 2000;
const BUFFER_TIMEOUT_MS = 3000;

export type CaptureStatus =
    'IDLE' | 'STARTING' | 'RUNNING' | 'NEEDS_PERMISSION' | 'PERMISSION_DENIED' | 'NO_DEVICE' | 'INTERRUPTED' | 'FAILED';

/** `USER` means that the last holder released the capture, or that `restart` was called. */
export type StreamEndReason = 'USER' | 'INTERRUPTION' | 'BACKGROUND' | 'INPUT_CHANGED' | 'INPUT_LOST';

const RETRIED_STATUSES: CaptureStatus[] = ['NO_DEVICE', 'INTERRUPTED', 'FAILED'];
const STATUS_BY_PERMISSION = { UNDETERMINED: 'NEEDS_PERMISSION', DENIED: 'PERMISSION_DENIED', FAILED: 'FAILED' } as const;

/**
 * The microphone stream that the tuner and the recorder share. It is open only while it has a holder and the app is in the
 * foreground. After a failure or an interruption it retries by itself, and keeps its status until a retry has a result.
 */
export interface AudioCapture extends DetectedStream {
    /** Adds a holder and returns the function that releases it. Never shows the permission prompt. */
    acquire(): () => void;
    getStatus(): CaptureStatus;
    onStatusChange(listener: (status: CaptureStatus) => void): Unsubscribe;
    /** `listener` runs synchronously with the cause. No later chunk is continuous with the earlier ones. */
    onStreamEnd(listener: (reason: StreamEndReason) => void): Unsubscribe;
    /** Shows the system prompt unless the permission is granted, then starts. */
    requestAccess(): Promise<void>;
    /** Retries now, through `STARTING`. */
    restart(): void;
}

export function createAudioCapture({
    audioSource,
    microphonePermission,
}: Pick<Services, 'audioSource' | 'microphonePermission'>): AudioCapture {
    const { processSamples, resetDetector, ...detectedStream } = createSamplePipeline();
    const statusEmitter = createEmitter<CaptureStatus>();
    const streamEndEmitter = createEmitter<StreamEndReason>();
    const watchdog = createWatchdog(BUFFER_TIMEOUT_MS, handleBufferTimeout);
    const holders = new Set<symbol>();
    let status: CaptureStatus = 'IDLE';
    /** Null while closed. Each attempt has its own object, so a superseded attempt can detect that after an await. */
    let stream: { isOpen: boolean } | null = null;
    let isInForeground = AppState.currentState !== 'background';
    let hasTimedOut = false;
    let releaseTimer: ReturnType<typeof setTimeout> | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function setStatus(nextStatus: CaptureStatus): void {
        if (nextStatus !== status) {
            status = nextStatus;
            statusEmitter.emit(status);
        }
    }

    async function openStream(): Promise<void> {
        if (stream || holders.size === 0 || !isInForeground) return;
        const attempt = { isOpen: false };
        stream = attempt;
        clearTimeout(retryTimer);
        if (status === 'IDLE') setStatus('STARTING');

        const permission = await microphonePermission.getStatus().catch(() => 'FAILED' as const);
        if (stream !== attempt) return;
        if (permission !== 'GRANTED') return closeStream('INPUT_LOST', STATUS_BY_PERMISSION[permission]);

        const startResult = await audioSource.start();
        if (stream !== attempt) return;
        // A call makes every start fail until it ends.
        if (startResult === 'FAILED' && status === 'INTERRUPTED') return closeStream('INTERRUPTION', status);
        if (startResult !== 'STARTED') return closeStream('INPUT_LOST', startResult);

        attempt.isOpen = true;
        watchdog.start();
        // A source that starts but delivers nothing would alternate between RUNNING and FAILED, so it needs a buffer first.
        if (!(hasTimedOut && status === 'FAILED')) setStatus('RUNNING');
    }

    function closeStream(reason: StreamEndReason, nextStatus: CaptureStatus): void {
        if (stream) {
            stream = null;
            watchdog.stop();
            streamEndEmitter.emit(reason);
            resetDetector();
            void audioSource.stop();
        }
        clearTimeout(retryTimer);
        if (RETRIED_STATUSES.includes(nextStatus)) retryTimer = setTimeout(openStream, RETRY_INTERVAL_MS);
        setStatus(nextStatus);
    }

    function handleBuffer(samples: Float32Array): void {
        if (!stream?.isOpen) return;
        hasTimedOut = false;
        watchdog.reset();
        setStatus('RUNNING');
        processSamples(samples);
    }

    function handleBufferTimeout(): void {
        hasTimedOut = true;
        closeStream('INPUT_LOST', 'FAILED');
    }

    function handleInterruption(interruption: AudioInterruption): void {
        switch (interruption) {
            case 'BEGAN':
                if (stream) closeStream('INTERRUPTION', 'INTERRUPTED');
                break;
            case 'STREAM_FAILED':
                if (stream) closeStream('INPUT_LOST', 'FAILED');
                break;
            case 'INPUT_CHANGED':
                closeStream('INPUT_CHANGED', status);
                void openStream();
                break;
            case 'ENDED':
                void openStream();
                break;
        }
    }

    function handleAppStateChange(appState: AppStateStatus): void {
        if (appState === 'active') {
            isInForeground = true;
            void openStream();
        } else if (appState === 'background') {
            isInForeground = false;
            // Android reports its permission prompt as `background`, so the screen behind the prompt keeps its status.
            closeStream('BACKGROUND', status === 'STARTING' || status === 'RUNNING' ? 'IDLE' : status);
        }
    }

    function addHolder(): () => void {
        const holder = Symbol('holder');
        holders.add(holder);
        clearTimeout(releaseTimer);
        void openStream();
        return () => {
            if (holders.delete(holder) && holders.size === 0) {
                releaseTimer = setTimeout(() => closeStream('USER', 'IDLE'), RELEASE_DELAY_MS);
            }
        };
    }

    async function requestAccess(): Promise<void> {
        // Android can pause the activity even for a permission that is granted, and that would end a running stream.
        if ((await microphonePermission.getStatus()) !== 'GRANTED') await microphonePermission.requestAccess();
        await openStream();
    }

    function restartStream(): void {
        closeStream('USER', 'IDLE');
        void openStream();
    }

    audioSource.onBuffer(handleBuffer);
    audioSource.onInterruption(handleInterruption);
    AppState.addEventListener('change', handleAppStateChange);

    return {
        ...detectedStream,
        acquire: addHolder,
        getStatus: () => status,
        onStatusChange: statusEmitter.subscribe,
        onStreamEnd: streamEndEmitter.subscribe,
        requestAccess,
        restart: restartStream,
    };
}
