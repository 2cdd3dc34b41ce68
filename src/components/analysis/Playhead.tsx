import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { getViewFraction } from '../../hooks/graph/timeViewport';
import { useGraphLayout } from '../../hooks/graph/useGraphLayout';

const HANDLE_SIZE = 10;

export function Playhead({ positionMs }: { positionMs: SharedValue<number> }): ReactElement {
    const styles = useStyles();
    const { timeViewport, plotWidth } = useGraphLayout();
    const position = useAnimatedStyle(() => {
        const x = getViewFraction(timeViewport, positionMs.get()) * plotWidth;
        return { opacity: x < -1 ? 0 : 1, transform: [{ translateX: x }] };
    });
    return (
        <Animated.View style={[styles.playhead, position]}>
            <View style={styles.handle} />
            <View style={styles.line} />
        </Animated.View>
    );
}

const useStyles = createStylesHook((palette) => ({
    playhead: { position: 'absolute', top: 0, bottom: 0, left: -HANDLE_SIZE / 2, width: HANDLE_SIZE, alignItems: 'center' },
    // The card's top edge cuts this square into a triangle.
    handle: {
        position: 'absolute',
        top: -HANDLE_SIZE / 2,
        width: HANDLE_SIZE,
        height: HANDLE_SIZE,
        transform: [{ rotate: '45deg' }],
        backgroundColor: palette.text,
    },
    line: { flex: 1, width: 1.5, backgroundColor: palette.text },
}));
