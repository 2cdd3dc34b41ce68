import { useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { clampValue } from '../../analysis/clampValue';

export const MINIMUM_SPAN_MS = 2000;

/** The time in view, as shared values: gestures and playback move it without a render. */
export interface TimeViewport {
    /** The time at the right edge. */
    endMs: SharedValue<number>;
    spanMs: SharedValue<number>;
    /** The limits of scrolling. */
    minimumMs: SharedValue<number>;
    maximumMs: SharedValue<number>;
    maximumSpanMs: number;
}

/** The viewport starts at `initialEndMs`, which is also its first `maximumMs`. */
export function useTimeViewport(initialEndMs: number, initialSpanMs: number, maximumSpanMs: number): TimeViewport {
    const endMs = useSharedValue(initialEndMs);
    const spanMs = useSharedValue(initialSpanMs);
    const minimumMs = useSharedValue(0);
    const maximumMs = useSharedValue(initialEndMs);
    return useMemo(
        () => ({ endMs, spanMs, minimumMs, maximumMs, maximumSpanMs }),
        [endMs, spanMs, minimumMs, maximumMs, maximumSpanMs]
    );
}

export function getStartMs(viewport: TimeViewport): number {
    'worklet';
    return viewport.endMs.get() - viewport.spanMs.get();
}

/** Returns 0 for the time at the left edge and 1 for the time at the right edge. */
export function getViewFraction(viewport: TimeViewport, timeMs: number): number {
    'worklet';
    return (timeMs - getStartMs(viewport)) / viewport.spanMs.get();
}

export function getTimeAtFraction(viewport: TimeViewport, fraction: number): number {
    'worklet';
    return getStartMs(viewport) + fraction * viewport.spanMs.get();
}

export function clampSpanMs(viewport: TimeViewport, spanMs: number): number {
    'worklet';
    return clampValue(spanMs, MINIMUM_SPAN_MS, viewport.maximumSpanMs);
}

export function clampEndMs(viewport: TimeViewport, endMs: number, spanMs: number): number {
    'worklet';
    return clampValue(endMs, viewport.minimumMs.get() + spanMs, viewport.maximumMs.get());
}

/** Shows `spanMs` with `anchorMs` at `anchorFraction` of the width, as far as the limits allow. */
export function setViewport(viewport: TimeViewport, spanMs: number, anchorMs: number, anchorFraction: number): void {
    'worklet';
    const clampedSpanMs = clampSpanMs(viewport, spanMs);
    viewport.spanMs.set(clampedSpanMs);
    viewport.endMs.set(clampEndMs(viewport, anchorMs + (1 - anchorFraction) * clampedSpanMs, clampedSpanMs));
}
