import { Easing, ReduceMotion, withTiming } from 'react-native-reanimated';

/** Moves at constant speed between two reports of a clock. It ignores reduced motion, which would only make it jerk. */
export function animateLinearly(targetValue: number, durationMs: number): number {
    'worklet';
    return withTiming(targetValue, { duration: durationMs, easing: Easing.linear, reduceMotion: ReduceMotion.Never });
}
