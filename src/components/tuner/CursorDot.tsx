import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { clampValue } from '../../analysis/clampValue';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { getViewFraction } from '../../hooks/graph/timeViewport';
import { useGraphLayout } from '../../hooks/graph/useGraphLayout';
import { getHeightFraction } from '../../hooks/graph/usePitchViewport';
import type { LiveCursor } from '../../hooks/live/useLiveViewport';
import { GRADES } from '../../music/grades';
import { applyOpacity, GRADE_FILL_TOKENS } from '../../styles/colors';

const HALO_SIZE = 22;
const DOT_SIZE = 10;

/** One dot per grade, shown by opacity, so that a change of grade needs no render. */
function GradeDot({ cursor, gradeIndex }: { cursor: LiveCursor; gradeIndex: number }): ReactElement {
    const color = useAppTheme().palette[GRADE_FILL_TOKENS[GRADES[gradeIndex]]];
    const visibility = useAnimatedStyle(() => ({
        opacity: cursor.noteIndex.get() !== 0 && cursor.gradeIndex.get() === gradeIndex ? 1 : 0,
    }));
    return (
        <Animated.View style={[styles.halo, { backgroundColor: applyOpacity(color, 0.25) }, visibility]}>
            <View style={[styles.dot, { backgroundColor: color }]} />
        </Animated.View>
    );
}

/** Marks the newest point of the live trace. */
export function CursorDot({ cursor }: { cursor: LiveCursor }): ReactElement {
    const { timeViewport, pitchViewport, plotWidth, plotHeight } = useGraphLayout();
    const position = useAnimatedStyle(() => ({
        transform: [
            { translateX: getViewFraction(timeViewport, timeViewport.maximumMs.get()) * plotWidth },
            { translateY: clampValue(getHeightFraction(pitchViewport, cursor.pitch.get()), 0, 1) * plotHeight },
        ],
    }));
    return (
        <Animated.View style={[styles.cursor, position]}>
            {GRADES.map((grade, gradeIndex) => (
                <GradeDot key={grade} cursor={cursor} gradeIndex={gradeIndex} />
            ))}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    cursor: { position: 'absolute', left: -HALO_SIZE / 2, top: -HALO_SIZE / 2, width: HALO_SIZE, height: HALO_SIZE },
    halo: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', borderRadius: HALO_SIZE / 2 },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
