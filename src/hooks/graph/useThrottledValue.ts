import { useCallback, useRef, useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Mirrors a shared value into React state at most once in `intervalMs`. The last value always arrives. */
export function useThrottledValue(sharedValue: SharedValue<number>, intervalMs: number, initialValue: number): number {
    const [throttledValue, setThrottledValue] = useState(initialValue);
    const isUpdatePending = useRef(false);

    const scheduleUpdate = useCallback(() => {
        if (isUpdatePending.current) return;
        isUpdatePending.current = true;
        setTimeout(() => {
            isUpdatePending.current = false;
            setThrottledValue(sharedValue.get());
        }, intervalMs);
    }, [sharedValue, intervalMs]);

    useAnimatedReaction(
        () => sharedValue.get(),
        () => scheduleOnRN(scheduleUpdate)
    );
    return throttledValue;
}
