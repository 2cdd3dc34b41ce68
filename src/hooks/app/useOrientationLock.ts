import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { TABLET_MINIMUM_SIZE } from '../../styles/layout';

/** Keeps phones in portrait and lets tablets rotate. A foldable is each in turn. */
export function useOrientationLock(): void {
    const { width, height } = useWindowDimensions();
    const isTablet = Math.min(width, height) >= TABLET_MINIMUM_SIZE;

    useEffect(() => {
        // The system may refuse a lock, as in split screen. Every screen scrolls, so the app stays usable.
        lockAsync(isTablet ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP).catch(() => undefined);
    }, [isTablet]);
}
