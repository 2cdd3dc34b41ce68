import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import type { TimeSteps } from '../../analysis/graph/timeSteps';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { getViewFraction } from '../../hooks/graph/timeViewport';
import { useGraphLayout } from '../../hooks/graph/useGraphLayout';
import { listStepIndexes, useVisibleSteps } from '../../hooks/graph/useVisibleSteps';
import { CompactText } from '../common/AppText';
import { formatClock } from '../formatting/time';
import { AXIS_HEIGHT, GUTTER_WIDTH } from './graphMetrics';

/** The axis counts back from the present, or forward from a time in milliseconds. */
export type TimeOrigin = 'NOW' | number;

const TICK_WIDTH = 60;
const TICK_STEPS: TimeSteps = {
    durationsMs: [1, 2, 5, 10, 15, 30, 60, 120, 180, 300].map((seconds) => seconds * 1000),
    minimumWidth: TICK_WIDTH,
};

/** A label fades out before its end, this far from its centre, is cut by the card's edge. */
const LABEL_HALF_WIDTH = 16;

function formatTick(offsetMs: number, origin: TimeOrigin): string {
    if (origin !== 'NOW') return formatClock(offsetMs);
    return offsetMs === 0 ? 'now' : `−${-offsetMs / 1000}s`;
}

interface TimeTickProps {
    label: string;
    offsetMs: number;
    originMs: SharedValue<number>;
    rightInset: number;
}

const TimeTick = memo(function TimeTick({ label, offsetMs, originMs, rightInset }: TimeTickProps): ReactElement {
    const styles = useStyles();
    const { timeViewport, plotWidth } = useGraphLayout();
    const position = useAnimatedStyle(() => {
        const x = getViewFraction(timeViewport, originMs.get() + offsetMs) * plotWidth;
        const lastX = plotWidth + rightInset - LABEL_HALF_WIDTH;
        const opacity = interpolate(x, [-LABEL_HALF_WIDTH, -1, lastX - 4, lastX], [0, 1, 1, 0], 'clamp');
        // A hidden tick keeps a constant style, which costs no update.
        return { opacity, transform: [{ translateX: opacity > 0 ? x : 0 }] };
    });
    return (
        <Animated.View testID="time-tick" style={[styles.tick, position]}>
            <CompactText>{label}</CompactText>
        </Animated.View>
    );
});

export const TimeAxis = memo(function TimeAxis({ origin, rightInset }: { origin: TimeOrigin; rightInset: number }): ReactElement {
    const styles = useStyles();
    const { timeViewport, plotWidth } = useGraphLayout();
    const fixedOriginMs = useDerivedValue(() => (origin === 'NOW' ? 0 : origin));
    const originMs = origin === 'NOW' ? timeViewport.maximumMs : fixedOriginMs;
    const steps = useVisibleSteps(timeViewport, plotWidth, TICK_STEPS, originMs);
    const offsetsMs = steps === null ? [] : listStepIndexes(steps).map((index) => index * steps.stepMs);

    return (
        <View style={styles.axis}>
            {offsetsMs
                .filter((offsetMs) => (origin === 'NOW' ? offsetMs <= 0 : offsetMs >= 0))
                .map((offsetMs) => (
                    <TimeTick
                        key={offsetMs}
                        label={formatTick(offsetMs, origin)}
                        offsetMs={offsetMs}
                        originMs={originMs}
                        rightInset={rightInset}
                    />
                ))}
        </View>
    );
});

const useStyles = createStylesHook((palette) => ({
    axis: { height: AXIS_HEIGHT, justifyContent: 'center', borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.outline },
    tick: { position: 'absolute', left: GUTTER_WIDTH - TICK_WIDTH / 2, width: TICK_WIDTH, alignItems: 'center' },
}));
