import { useCallback, useState } from 'react';
import { useRuntime } from '../app/useRuntime';
import { useScreenReturnEffect } from '../app/useScreenReturnEffect';

/** Returns the name of the system's input: null without one, and undefined until it is known. */
export function useInputName(): string | null | undefined {
    const { audioSource } = useRuntime().services;
    const [inputName, setInputName] = useState<string | null>();
    useScreenReturnEffect(useCallback(() => void audioSource.getInputName().then(setInputName), [audioSource]));
    return inputName;
}
