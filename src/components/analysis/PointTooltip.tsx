import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { clampValue } from '../../analysis/clampValue';
import type { VoicedFrame } from '../../analysis/pitchFrame';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { useLayoutSize } from '../../hooks/app/useLayoutSize';
import { getViewFraction } from '../../hooks/graph/timeViewport';
import { useGraphLayout, usePointStyle } from '../../hooks/graph/useGraphLayout';
import { getHeightFraction } from '../../hooks/graph/usePitchViewport';
import { GRADE_LABELS } from '../../music/grades';
import { formatNoteName, type SpellingSettings } from '../../music/noteNames';
import { convertHzToPitch } from '../../music/pitch';
import { RADIUS, SPACING } from '../../styles/layout';
import { CompactText } from '../common/AppText';
import { formatCents } from '../formatting/cents';
import { formatClock } from '../formatting/time';

const RING_SIZE = 13;

/** Leaves room for the segment's label between the point and the tooltip. */
const POINT_GAP = 28;

export function PointTooltip({ frame, settings }: { frame: VoicedFrame; settings: SpellingSettings }): ReactElement {
    const styles = useStyles();
    const { timeViewport, pitchViewport, plotWidth, plotHeight } = useGraphLayout();
    const [size, handleLayout] = useLayoutSize();
    const pitch = convertHzToPitch(frame.freqHz);
    const ringPosition = usePointStyle(frame.tMs, pitch);

    const tooltipPosition = useAnimatedStyle(() => {
        const { width, height } = size ?? { width: 0, height: 0 };
        const x = getViewFraction(timeViewport, frame.tMs) * plotWidth;
        const y = getHeightFraction(pitchViewport, pitch) * plotHeight;
        const top = y >= height + POINT_GAP ? y - height - POINT_GAP : y + RING_SIZE;
        return {
            opacity: size !== null && x >= 0 && x <= plotWidth ? 1 : 0,
            transform: [{ translateX: clampValue(x - width / 2, 0, plotWidth - width - SPACING.xs) }, { translateY: top }],
        };
    });

    return (
        <View style={styles.clip}>
            <Animated.View style={[styles.ring, ringPosition]} />
            <Animated.View testID="point-tooltip" onLayout={handleLayout} style={[styles.tooltip, tooltipPosition]}>
                <CompactText variant="label" color="onPrimary">
                    {formatNoteName(frame.noteIndex, settings)} {formatCents(frame.cents, 1)} cents
                </CompactText>
                <CompactText variant="caption" color="onPrimary">
                    {GRADE_LABELS[frame.grade]} · {formatClock(frame.tMs, 2)}
                </CompactText>
            </Animated.View>
        </View>
    );
}

const useStyles = createStylesHook((palette) => ({
    clip: { position: 'absolute', inset: 0, overflow: 'hidden' },
    ring: {
        position: 'absolute',
        left: -RING_SIZE / 2,
        top: -RING_SIZE / 2,
        width: RING_SIZE,
        height: RING_SIZE,
        borderWidth: 2,
        borderRadius: RING_SIZE,
        borderColor: palette.text,
        backgroundColor: palette.surface,
    },
    tooltip: {
        position: 'absolute',
        alignItems: 'center',
        paddingHorizontal: SPACING.md,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.md,
        backgroundColor: palette.primary,
    },
}));
