import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Calls the stable `onReturn` when the screen gains focus, and when the app returns to the foreground on it. */
export function useScreenReturnEffect(onReturn: () => void): void {
    useFocusEffect(
        useCallback(() => {
            onReturn();
            const subscription = AppState.addEventListener('change', (appState) => {
                if (appState === 'active') onReturn();
            });
            return () => subscription.remove();
        }, [onReturn])
    );
}
