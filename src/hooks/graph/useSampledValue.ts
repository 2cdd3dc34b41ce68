import { useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Mirrors a shared value into React state, rounded down to a multiple of `resolution`. */
export function useSampledValue(sharedValue: SharedValue<number>, resolution: number, initialValue: number): number {
    const [sampledValue, setSampledValue] = useState(initialValue);
    useAnimatedReaction(
        () => Math.floor(sharedValue.get() / resolution) * resolution,
        (value, previousValue) => {
            if (value !== previousValue) scheduleOnRN(setSampledValue, value);
        }
    );
    return sampledValue;
}
