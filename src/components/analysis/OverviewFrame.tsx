import type { ReactElement } from 'react';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { clampValue } from '../../analysis/clampValue';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { getTimeAtFraction, type TimeViewport } from '../../hooks/graph/timeViewport';
import { applyOpacity } from '../../styles/colors';
import { RADIUS } from '../../styles/layout';

const EDGE_WIDTH = RADIUS.md;
const BODY_BASE_WIDTH = 100;

/** The frame around the part in view: two rounded edges and a stretched body, so that it moves by transforms alone. */
export function OverviewFrame({ viewport, width }: { viewport: TimeViewport; width: number }): ReactElement {
    const styles = useStyles();
    const body = useDerivedValue(() => {
        const pxPerMs = width / viewport.maximumSpanMs;
        const bodyWidth = Math.max(1, viewport.spanMs.get() * pxPerMs - 2 * EDGE_WIDTH);
        const centeredLeft = getTimeAtFraction(viewport, 0.5) * pxPerMs - bodyWidth / 2;
        return { left: clampValue(centeredLeft, EDGE_WIDTH, width - EDGE_WIDTH - bodyWidth), width: bodyWidth };
    });
    const leftEdgePosition = useAnimatedStyle(() => ({ transform: [{ translateX: body.get().left - EDGE_WIDTH }] }));
    const bodyPosition = useAnimatedStyle(() => ({
        transform: [{ translateX: body.get().left }, { scaleX: body.get().width / BODY_BASE_WIDTH }],
    }));
    const rightEdgePosition = useAnimatedStyle(() => ({ transform: [{ translateX: body.get().left + body.get().width }] }));
    return (
        <>
            <Animated.View style={[styles.framePart, styles.leftEdge, leftEdgePosition]} />
            <Animated.View style={[styles.framePart, styles.body, bodyPosition]} />
            <Animated.View style={[styles.framePart, styles.rightEdge, rightEdgePosition]} />
        </>
    );
}

const useStyles = createStylesHook((palette) => ({
    framePart: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        borderWidth: 1.5,
        borderColor: palette.primary,
        backgroundColor: applyOpacity(palette.primary, 0.1),
    },
    leftEdge: { width: EDGE_WIDTH, borderRightWidth: 0, borderTopLeftRadius: EDGE_WIDTH, borderBottomLeftRadius: EDGE_WIDTH },
    body: { width: BODY_BASE_WIDTH, borderLeftWidth: 0, borderRightWidth: 0, transformOrigin: 'left' },
    rightEdge: { width: EDGE_WIDTH, borderLeftWidth: 0, borderTopRightRadius: EDGE_WIDTH, borderBottomRightRadius: EDGE_WIDTH },
}));
