import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { computeLanes, type Lane } from '../../analysis/graph/lanes';
import type { PitchRange } from '../../analysis/graph/pitchRange';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { useGraphLayout } from '../../hooks/graph/useGraphLayout';
import { getHeightFraction } from '../../hooks/graph/usePitchViewport';
import { CENTS_PER_SEMITONE } from '../../music/pitch';
import type { Tuning } from '../../music/tuning';
import { CompactText } from '../common/AppText';
import { GUTTER_WIDTH, LABEL_HEIGHT, LABEL_INSET } from './graphMetrics';

const BAND_OPACITY = 0.13;
const ACTIVE_BAND_OPACITY = 0.3;

interface NoteLaneProps extends Lane {
    bandHeight: number;
    activeNoteIndex?: SharedValue<number>;
}

const NoteLane = memo(function NoteLane({ noteIndex, pitch, label, bandHeight, activeNoteIndex }: NoteLaneProps): ReactElement {
    const styles = useStyles();
    const { pitchViewport, plotHeight } = useGraphLayout();
    const position = useAnimatedStyle(() => ({
        transform: [{ translateY: getHeightFraction(pitchViewport, pitch) * plotHeight }],
    }));
    const band = useAnimatedStyle(() => ({ opacity: activeNoteIndex?.get() === noteIndex ? ACTIVE_BAND_OPACITY : BAND_OPACITY }));
    const emphasis = useAnimatedStyle(() => ({ opacity: activeNoteIndex?.get() === noteIndex ? 1 : 0 }));

    return (
        <Animated.View testID={`lane-${noteIndex}`} style={[styles.lane, position]}>
            <Animated.View style={[styles.band, { height: bandHeight }, band]} />
            {label !== null && <CompactText>{label}</CompactText>}
            {label !== null && activeNoteIndex && (
                <Animated.View aria-hidden style={[styles.activeLabel, emphasis]}>
                    <CompactText variant="axisBold" color="text">
                        {label}
                    </CompactText>
                </Animated.View>
            )}
        </Animated.View>
    );
});

interface NoteLanesProps {
    tuning: Tuning;
    range: PitchRange;
    activeNoteIndex?: SharedValue<number>;
}

export function NoteLanes({ tuning, range, activeNoteIndex }: NoteLanesProps): ReactElement {
    const styles = useStyles();
    const { plotHeight } = useGraphLayout();
    const pxPerCent = plotHeight / (range.highPitch - range.lowPitch) / CENTS_PER_SEMITONE;
    const bandHeight = Math.max(1, 2 * tuning.settings.pureToleranceCents * pxPerCent);
    return (
        <View style={[styles.lanes, { height: plotHeight }]}>
            {computeLanes(tuning, range, plotHeight).map((lane) => (
                <NoteLane key={lane.noteIndex} {...lane} bandHeight={bandHeight} activeNoteIndex={activeNoteIndex} />
            ))}
        </View>
    );
}

const useStyles = createStylesHook((palette) => ({
    lanes: { overflow: 'hidden' },
    lane: {
        position: 'absolute',
        left: 0,
        right: 0,
        top: -LABEL_HEIGHT / 2,
        height: LABEL_HEIGHT,
        justifyContent: 'center',
        paddingLeft: LABEL_INSET,
    },
    band: { position: 'absolute', left: GUTTER_WIDTH, right: 0, backgroundColor: palette.pureFill },
    activeLabel: { position: 'absolute', left: LABEL_INSET, backgroundColor: palette.surface },
}));
