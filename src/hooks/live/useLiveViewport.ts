import { useEffect, useMemo } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import type { FrameSource } from '../../analysis/frameSource';
import { getRedrawIndex, REDRAW_INTERVAL_MS } from '../../analysis/graph/redrawInterval';
import { getFrameTimeMs } from '../../dsp/frames';
import { SETTING_RANGES } from '../../storage/settings';
import { animateLinearly } from '../graph/linearTiming';
import { type TimeViewport, useTimeViewport } from '../graph/timeViewport';
import { useChunkSubscription } from './useChunkSubscription';

/** The newest frame. `noteIndex` is 0 while it has no pitch. */
export interface LiveCursor {
    pitch: SharedValue<number>;
    noteIndex: SharedValue<number>;
    gradeIndex: SharedValue<number>;
}

const MAXIMUM_SPAN_MS = SETTING_RANGES.defaultZoomSec.maximum * 1000;

/** Longer than the interval between updates, so that a late buffer does not halt the scroll. */
const SCROLL_DURATION_MS = 1.5 * REDRAW_INTERVAL_MS;

/** Scrolls the viewport with the audio while `isFollowing`. Its `maximumMs` is the present. */
export function useLiveViewport(
    source: FrameSource,
    spanMs: number,
    isFollowing: boolean
): { viewport: TimeViewport; cursor: LiveCursor } {
    const subscribe = useChunkSubscription();
    const viewport = useTimeViewport(getFrameTimeMs(source.getEndIndex()), spanMs, MAXIMUM_SPAN_MS);
    const pitch = useSharedValue(0);
    const noteIndex = useSharedValue(0);
    const gradeIndex = useSharedValue(0);

    useEffect(() => viewport.spanMs.set(withTiming(spanMs)), [viewport, spanMs]);

    useEffect(() => {
        let previousEndIndex = 0;
        let previousNoteIndex = 0;
        return subscribe(() => {
            const endIndex = getRedrawIndex(source);
            if (endIndex === previousEndIndex || endIndex <= source.getStartIndex()) return;

            const nowMs = getFrameTimeMs(endIndex - 1);
            viewport.minimumMs.set(getFrameTimeMs(source.getStartIndex()));
            viewport.maximumMs.set(animateLinearly(nowMs, SCROLL_DURATION_MS));
            if (isFollowing) viewport.endMs.set(animateLinearly(nowMs, SCROLL_DURATION_MS));

            const newest = source.readGradedFrames(endIndex - 1, endIndex);
            pitch.set(
                newest.noteIndex[0] === previousNoteIndex ? animateLinearly(newest.pitch[0], SCROLL_DURATION_MS) : newest.pitch[0]
            );
            noteIndex.set(newest.noteIndex[0]);
            gradeIndex.set(newest.gradeIndex[0]);
            previousEndIndex = endIndex;
            previousNoteIndex = newest.noteIndex[0];
        });
    }, [source, subscribe, isFollowing, viewport, pitch, noteIndex, gradeIndex]);

    return { viewport, cursor: useMemo(() => ({ pitch, noteIndex, gradeIndex }), [pitch, noteIndex, gradeIndex]) };
}
