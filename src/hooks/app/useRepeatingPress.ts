import { useEffect, useEffectEvent, useState } from 'react';
import type { PressableProps } from 'react-native';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 80;

/** Returns the props of a button that calls `onStep` on a tap, and repeatedly while it is held. */
export function useRepeatingPress(onStep: () => void, isDisabled: boolean): Omit<PressableProps, 'style'> {
    const [isHeld, setIsHeld] = useState(false);
    const repeatStep = useEffectEvent(onStep);

    // A button that is disabled under the finger may never report the release.
    if (isHeld && isDisabled) setIsHeld(false);

    useEffect(() => {
        if (!isHeld) return;
        const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
        return () => clearInterval(interval);
    }, [isHeld]);

    return {
        disabled: isDisabled,
        delayLongPress: REPEAT_DELAY_MS,
        onPress: onStep,
        onLongPress: () => {
            onStep();
            setIsHeld(true);
        },
        onPressOut: () => setIsHeld(false),
    };
}
