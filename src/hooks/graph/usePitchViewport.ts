import { useCallback, useMemo, useRef, useState } from 'react';
import { Easing, type SharedValue, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { FrameReader } from '../../analysis/frameSource';
import type { PitchRange, PitchRangeFitter } from '../../analysis/graph/pitchRange';
import { getStartMs, type TimeViewport } from './timeViewport';

/** The pitches at the bottom and top edges, as they are on screen at this instant. */
export interface PitchViewport {
    lowPitch: SharedValue<number>;
    highPitch: SharedValue<number>;
}

const RANGE_TIMING = { duration: 350, easing: Easing.out(Easing.cubic) };

/** The range is fitted again when an edge of the view has moved by this fraction of its width. */
const REFIT_FRACTION = 0.01;

/** The range starts to widen before a note scrolls into view. */
const LOOKAHEAD_MS = 200;

/** Returns 0 for the pitch at the top edge and 1 for the pitch at the bottom edge. */
export function getHeightFraction({ lowPitch, highPitch }: PitchViewport, pitch: number): number {
    'worklet';
    return (highPitch.get() - pitch) / (highPitch.get() - lowPitch.get());
}

/** Fits `range` to the notes in view, and eases `pitchViewport` towards it. */
export function usePitchViewport(
    reader: FrameReader,
    timeViewport: TimeViewport,
    fitRange: PitchRangeFitter,
    initialRange: PitchRange
): { range: PitchRange; pitchViewport: PitchViewport } {
    const [range, setRange] = useState(initialRange);
    // Comparing against a ref, and not in a state updater, spares the graph a render when the range stays.
    const latestRange = useRef(initialRange);
    const lowPitch = useSharedValue(initialRange.lowPitch);
    const highPitch = useSharedValue(initialRange.highPitch);

    const refitRange = useCallback(
        (startMs: number, endMs: number) => {
            const fittedRange = fitRange(reader, startMs, endMs + LOOKAHEAD_MS, latestRange.current);
            if (fittedRange === latestRange.current) return;
            latestRange.current = fittedRange;
            setRange(fittedRange);
            lowPitch.set(withTiming(fittedRange.lowPitch, RANGE_TIMING));
            highPitch.set(withTiming(fittedRange.highPitch, RANGE_TIMING));
        },
        [fitRange, reader, lowPitch, highPitch]
    );

    useAnimatedReaction(
        () => ({
            scrollStep: Math.round(timeViewport.endMs.get() / timeViewport.spanMs.get() / REFIT_FRACTION),
            zoomStep: Math.round(Math.log(timeViewport.spanMs.get()) / REFIT_FRACTION),
        }),
        (steps, previous) => {
            if (steps.scrollStep === previous?.scrollStep && steps.zoomStep === previous.zoomStep) return;
            scheduleOnRN(refitRange, getStartMs(timeViewport), timeViewport.endMs.get());
        }
    );

    return { range, pitchViewport: useMemo(() => ({ lowPitch, highPitch }), [lowPitch, highPitch]) };
}
