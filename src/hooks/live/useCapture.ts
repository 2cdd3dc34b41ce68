import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import type { CaptureStatus } from '../../audio/audioCapture';
import { useRuntime } from '../app/useRuntime';
import { useWakeLock } from '../app/useWakeLock';

export function useCaptureStatus(): CaptureStatus {
    const { capture } = useRuntime();
    return useSyncExternalStore(capture.onStatusChange, capture.getStatus);
}

/** Holds the microphone open and the screen awake while the calling screen is focused. */
export function useCapture(): CaptureStatus {
    const { capture } = useRuntime();
    const isFocused = useIsFocused();
    const status = useCaptureStatus();

    useEffect(() => (isFocused ? capture.acquire() : undefined), [capture, isFocused]);
    useWakeLock(isFocused && status === 'RUNNING');
    return status;
}
