import { AppState, type AppStateStatus } from 'react-native';

export interface ForegroundTimeout {
    restart(): void;
    cancel(): void;
}

/** Calls `onTimeout` after `timeoutMs`. The timer stops in the background, and starts from zero on return. */
export function startForegroundTimeout(timeoutMs: number, onTimeout: () => void): ForegroundTimeout {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function restartTimer(appState: AppStateStatus): void {
        clearTimeout(timer);
        if (appState !== 'background') timer = setTimeout(onTimeout, timeoutMs);
    }

    const subscription = AppState.addEventListener('change', restartTimer);
    restartTimer(AppState.currentState);
    return {
        restart: () => restartTimer(AppState.currentState),
        cancel: () => {
            clearTimeout(timer);
            subscription.remove();
        },
    };
}
