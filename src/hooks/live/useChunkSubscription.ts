import { useIsFocused } from 'expo-router';
import type { Unsubscribe } from '../../services/emitter';
import { useRuntime } from '../app/useRuntime';

export type Subscribe = (listener: () => void) => Unsubscribe;

export const subscribeToNothing: Subscribe = () => () => undefined;

/** Subscribes to captured audio, but not from the tuner while it stays mounted under the Record screen. */
export function useChunkSubscription(): Subscribe {
    const { capture } = useRuntime();
    return useIsFocused() ? capture.onChunk : subscribeToNothing;
}
