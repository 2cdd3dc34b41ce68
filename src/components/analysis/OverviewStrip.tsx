import { memo, type ReactElement } from 'react';
import { type AccessibilityActionEvent, AccessibilityInfo, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { FrameSource } from '../../analysis/frameSource';
import type { PitchRange } from '../../analysis/graph/pitchRange';
import { buildTracePaths } from '../../analysis/graph/tracePaths';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { useLayoutSize } from '../../hooks/app/useLayoutSize';
import { clampEndMs, setViewport, type TimeViewport } from '../../hooks/graph/timeViewport';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../styles/layout';
import { formatClock } from '../formatting/time';
import { PitchTrace } from '../graph/PitchTrace';
import { OverviewFrame } from './OverviewFrame';

const HEIGHT = TOUCH_TARGET_SIZE;

interface OverviewTraceProps {
    source: FrameSource;
    range: PitchRange;
    durationMs: number;
    width: number;
}

const OverviewTrace = memo(function OverviewTrace({ source, range, durationMs, width }: OverviewTraceProps): ReactElement | null {
    const paths = buildTracePaths(
        source,
        { startMs: 0, durationMs, width },
        { ...range, pxPerSemitone: HEIGHT / (range.highPitch - range.lowPitch) }
    );
    return paths && <PitchTrace paths={{ ...paths, areas: [], slurs: '' }} width={width} lineWidth={2} />;
});

interface OverviewStripProps {
    source: FrameSource;
    range: PitchRange;
    viewport: TimeViewport;
    onMoveStart: () => void;
    onMoveEnd: () => void;
}

/** The whole take in small. A touch centres the graph on that time. */
export function OverviewStrip({ source, range, viewport, onMoveStart, onMoveEnd }: OverviewStripProps): ReactElement {
    const styles = useStyles();
    const [size, handleLayout] = useLayoutSize();

    function centerView({ x }: { x: number }): void {
        'worklet';
        if (size !== null) setViewport(viewport, viewport.spanMs.get(), (x / size.width) * viewport.maximumSpanMs, 0.5);
    }

    const drag = Gesture.Pan()
        .withTestId('overview-pan')
        .onBegin((event) => {
            scheduleOnRN(onMoveStart);
            centerView(event);
        })
        .onUpdate(centerView)
        .onFinalize(() => scheduleOnRN(onMoveEnd));

    function moveByPage({ nativeEvent }: AccessibilityActionEvent): void {
        const spanMs = viewport.spanMs.get();
        const offsetMs = nativeEvent.actionName === 'increment' ? spanMs : -spanMs;
        const endMs = clampEndMs(viewport, viewport.endMs.get() + offsetMs, spanMs);
        viewport.endMs.set(endMs);
        AccessibilityInfo.announceForAccessibility(`${formatClock(endMs - spanMs)} to ${formatClock(endMs)}`);
    }

    return (
        <GestureDetector gesture={drag}>
            <View
                testID="overview-strip"
                accessible
                accessibilityRole="adjustable"
                aria-label="Position in the take"
                accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
                onAccessibilityAction={moveByPage}
                onLayout={handleLayout}
                style={styles.strip}
            >
                {size && <OverviewTrace source={source} range={range} durationMs={viewport.maximumSpanMs} width={size.width} />}
                {size && <OverviewFrame viewport={viewport} width={size.width} />}
            </View>
        </GestureDetector>
    );
}

const useStyles = createStylesHook((palette) => ({
    strip: {
        height: HEIGHT,
        marginTop: SPACING.xs,
        overflow: 'hidden',
        borderRadius: RADIUS.md,
        backgroundColor: palette.surface,
        pointerEvents: 'box-only',
    },
}));
