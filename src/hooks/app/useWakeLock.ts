import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** Keeps the screen on while `isActive`. */
export function useWakeLock(isActive: boolean): void {
    const tag = useId();
    useEffect(() => {
        if (!isActive) return;
        // Both calls reject while Android has no activity, and then there is no screen to keep on.
        activateKeepAwakeAsync(tag).catch(() => undefined);
        return () => {
            deactivateKeepAwake(tag).catch(() => undefined);
        };
    }, [isActive, tag]);
}
