import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(appState: AppStateStatus) => void>();

/** Connects React Native's AppState mock to `setAppState`, in the foreground and without the previous test's listeners. */
export function installFakeAppState(): void {
    listeners.clear();
    AppState.currentState = 'active';
    jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
        if (type === 'change') listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    });
}

export function setAppState(appState: AppStateStatus): void {
    AppState.currentState = appState;
    listeners.forEach((listener) => listener(appState));
}
