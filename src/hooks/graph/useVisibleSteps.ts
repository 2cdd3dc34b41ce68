import { useState } from 'react';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { selectStepMs, type TimeSteps } from '../../analysis/graph/timeSteps';
import { getStartMs, type TimeViewport } from './timeViewport';

/** Step `i` is the time from `i * stepMs` to `(i + 1) * stepMs` after the origin. */
export interface VisibleSteps {
    stepMs: number;
    firstIndex: number;
    lastIndex: number;
}

/** Steps are rendered this far ahead of the view, so they are ready when they scroll in. */
const OVERSCAN_STEPS = 1.25;

export function listStepIndexes({ firstIndex, lastIndex }: VisibleSteps): number[] {
    return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

/**
 * Divides time into steps and returns those in view, so the caller renders when a step enters or leaves and not on every
 * display frame. The result is null until the UI thread first reports.
 */
export function useVisibleSteps(
    viewport: TimeViewport,
    width: number,
    timeSteps: TimeSteps,
    originMs?: SharedValue<number>
): VisibleSteps | null {
    const [visibleSteps, setVisibleSteps] = useState<VisibleSteps | null>(null);
    useAnimatedReaction(
        () => {
            const stepMs = selectStepMs(timeSteps, viewport.spanMs.get() / width);
            const offsetMs = originMs?.get() ?? 0;
            return {
                stepMs,
                firstIndex: Math.floor((getStartMs(viewport) - offsetMs) / stepMs - OVERSCAN_STEPS),
                lastIndex: Math.floor((viewport.endMs.get() - offsetMs) / stepMs + OVERSCAN_STEPS),
            };
        },
        (steps, previous) => {
            const isSame =
                steps.stepMs === previous?.stepMs &&
                steps.firstIndex === previous.firstIndex &&
                steps.lastIndex === previous.lastIndex;
            if (!isSame) scheduleOnRN(setVisibleSteps, steps);
        }
    );
    return visibleSteps;
}
