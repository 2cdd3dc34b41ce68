import { useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { cancelAnimation, useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampEndMs, clampSpanMs, getTimeAtFraction, setViewport, type TimeViewport } from './timeViewport';

/** The callbacks run on the JavaScript thread. */
export interface GraphGestureOptions {
    /** The audio moves a live view, so a pinch keeps its right edge and only a drag stops it. */
    isLive?: boolean;
    onMoveStart: () => void;
    onMoveEnd: () => void;
    onZoomEnd?: (spanMs: number) => void;
    /** `toleranceMs` is the time that a fingertip covers on each side of `timeMs`. */
    onTap?: (timeMs: number, toleranceMs: number) => void;
}

const PAN_THRESHOLD_PX = 8;
const TAP_TOLERANCE_PX = 12;

/** Coasts about as far as a native scroll view. */
const FLING_DECELERATION = 0.9998;

/** Pan with momentum, pinch and tap, for a plot that starts `plotLeft` pixels into the gesture's view. */
export function useGraphGestures(
    viewport: TimeViewport,
    plotLeft: number,
    plotWidth: number,
    options: GraphGestureOptions
): ComposedGesture {
    const { isLive, onMoveStart, onMoveEnd, onZoomEnd, onTap } = options;
    const panStartEndMs = useSharedValue(0);
    const pinchStart = useSharedValue({ spanMs: 0, focalMs: 0 });

    return useMemo(() => {
        const pan = Gesture.Pan()
            .withTestId('graph-pan')
            .maxPointers(1)
            .activeOffsetX([-PAN_THRESHOLD_PX, PAN_THRESHOLD_PX])
            .onBegin(() => {
                if (!isLive) cancelAnimation(viewport.endMs);
            })
            .onStart(() => {
                panStartEndMs.set(viewport.endMs.get());
                scheduleOnRN(onMoveStart);
            })
            .onUpdate(({ translationX }) => {
                const spanMs = viewport.spanMs.get();
                viewport.endMs.set(clampEndMs(viewport, panStartEndMs.get() - (translationX / plotWidth) * spanMs, spanMs));
            })
            .onEnd(({ velocityX }, isCompleted) => {
                const spanMs = viewport.spanMs.get();
                const earliestEndMs = clampEndMs(viewport, -Infinity, spanMs);
                viewport.endMs.set(
                    withDecay({
                        velocity: isCompleted ? -velocityX : 0,
                        deceleration: FLING_DECELERATION,
                        velocityFactor: spanMs / plotWidth,
                        clamp: [earliestEndMs, viewport.maximumMs.get()],
                    })
                );
                scheduleOnRN(onMoveEnd);
            });

        const pinch = Gesture.Pinch()
            .withTestId('graph-pinch')
            .onStart(({ focalX }) => {
                if (!isLive) scheduleOnRN(onMoveStart);
                pinchStart.set({
                    spanMs: viewport.spanMs.get(),
                    focalMs: getTimeAtFraction(viewport, (focalX - plotLeft) / plotWidth),
                });
            })
            .onUpdate(({ scale, focalX, numberOfPointers }) => {
                // When one finger lifts, the focal point jumps to the other one.
                if (numberOfPointers < 2) return;
                const { spanMs, focalMs } = pinchStart.get();
                if (isLive) {
                    viewport.spanMs.set(clampSpanMs(viewport, spanMs / scale));
                } else {
                    setViewport(viewport, spanMs / scale, focalMs, (focalX - plotLeft) / plotWidth);
                }
            })
            .onEnd(() => {
                scheduleOnRN(onMoveEnd);
                if (onZoomEnd) scheduleOnRN(onZoomEnd, viewport.spanMs.get());
            });

        const tap = Gesture.Tap()
            .withTestId('graph-tap')
            .maxDistance(PAN_THRESHOLD_PX)
            .onStart(({ x }) => {
                const timeMs = getTimeAtFraction(viewport, Math.max(0, x - plotLeft) / plotWidth);
                if (onTap) scheduleOnRN(onTap, timeMs, (TAP_TOLERANCE_PX / plotWidth) * viewport.spanMs.get());
            });

        return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
    }, [viewport, plotLeft, plotWidth, isLive, onMoveStart, onMoveEnd, onZoomEnd, onTap, panStartEndMs, pinchStart]);
}
