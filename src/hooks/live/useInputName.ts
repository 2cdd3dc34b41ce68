import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { useRuntime } from '../app/useRuntime';

/** Android reports no event when a microphone is plugged in. */
const POLL_INTERVAL_MS = 2000;

/** Returns the name of the system's input: null without one, and undefined until it is known. */
export function useInputName(): string | null | undefined {
    const { audioSource } = useRuntime().services;
    const [inputName, setInputName] = useState<string | null>();
    useFocusEffect(
        useCallback(() => {
            const updateName = (): Promise<void> => audioSource.getInputName().then(setInputName);
            const interval = setInterval(updateName, POLL_INTERVAL_MS);
            updateName();
            return () => clearInterval(interval);
        }, [audioSource])
    );
    return inputName;
}
