import { type PropsWithChildren, type ReactElement, useCallback, useMemo, useState } from 'react';
import { withTiming } from 'react-native-reanimated';
import { createLiveSource } from '../../analysis/frameSource';
import { DEFAULT_PITCH_RANGE, fitLiveRange } from '../../analysis/graph/pitchRange';
import { FRAME_INTERVAL_MS, getFrameTimeMs } from '../../dsp/frames';
import { useRuntime } from '../../hooks/app/useRuntime';
import { useChangeSettings, useSettings, useTuning } from '../../hooks/app/useSettings';
import { useAutoScroll } from '../../hooks/graph/useAutoScroll';
import { useChunkSubscription } from '../../hooks/live/useChunkSubscription';
import { useLiveViewport } from '../../hooks/live/useLiveViewport';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import { PitchGraph } from '../graph/PitchGraph';
import { CursorDot } from './CursorDot';

/** Room for the cursor dot. */
const RIGHT_INSET = 22;

interface LiveGraphProps extends PropsWithChildren {
    /** While recording: the take's first frame. The graph starts there, and its axis shows the take's time. */
    takeStartIndex?: number;
}

/** `children` float over the graph. */
export function LiveGraph({ takeStartIndex, children }: LiveGraphProps): ReactElement {
    const { history } = useRuntime().capture;
    const { defaultZoomSec } = useSettings();
    const changeSettings = useChangeSettings();
    const tuning = useTuning();
    const subscribe = useChunkSubscription();
    const { isPaused, pause, resume, resumeAfterDelay } = useAutoScroll();
    const spanMs = defaultZoomSec * 1000;

    const source = useMemo(() => createLiveSource(history, tuning, takeStartIndex), [history, tuning, takeStartIndex]);
    const { viewport, cursor } = useLiveViewport(source, spanMs, !isPaused);
    const [initialRange] = useState(() =>
        fitLiveRange(history, getFrameTimeMs(history.getEndIndex()) - spanMs, Infinity, DEFAULT_PITCH_RANGE)
    );

    const saveZoom = useCallback(
        (pinchedSpanMs: number) => {
            const zoomSec = Math.round(pinchedSpanMs / 1000);
            viewport.spanMs.set(withTiming(zoomSec * 1000));
            changeSettings({ defaultZoomSec: zoomSec });
        },
        [changeSettings, viewport]
    );

    return (
        <PitchGraph
            summary={`Live graph of your pitch over ${defaultZoomSec} seconds, against the notes of the scale`}
            source={source}
            subscribe={subscribe}
            timeViewport={viewport}
            timeOrigin={takeStartIndex === undefined ? 'NOW' : takeStartIndex * FRAME_INTERVAL_MS}
            initialRange={initialRange}
            fitRange={fitLiveRange}
            gestures={{
                isLive: true,
                onMoveStart: pause,
                onMoveEnd: resumeAfterDelay,
                onZoomEnd: saveZoom,
                onTap: resumeAfterDelay,
            }}
            activeNoteIndex={cursor.noteIndex}
            rightInset={RIGHT_INSET}
            controls={
                <>
                    {children}
                    {isPaused && (
                        <Touchable aria-label="Back to live" onPress={resume}>
                            <Pill label="Back to live" icon="chevron-double-right" color="onPrimary" backgroundColor="primary" />
                        </Touchable>
                    )}
                </>
            }
        >
            <CursorDot cursor={cursor} />
        </PitchGraph>
    );
}
