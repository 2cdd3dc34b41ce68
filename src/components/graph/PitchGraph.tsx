import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../hooks/app/useLayoutSize';
import { SPACING } from '../../styles/layout';
import { Card } from '../common/Card';
import { GraphCanvas, type GraphContent } from './GraphCanvas';

interface PitchGraphProps extends GraphContent {
    /** What a screen reader says for the drawing. */
    summary: string;
    /** Controls that float at the top of the card, outside the graph's gestures. */
    controls?: ReactNode;
}

/** The graph card of the tuner, Record and Analysis. It takes the height that its screen leaves. */
export function PitchGraph({ summary, controls, ...content }: PitchGraphProps): ReactElement {
    const [size, handleLayout] = useLayoutSize();
    return (
        <Card style={styles.card}>
            <View
                testID="pitch-graph"
                accessible
                role="img"
                aria-label={summary}
                onLayout={handleLayout}
                style={StyleSheet.absoluteFill}
            >
                {size && <GraphCanvas size={size} {...content} />}
            </View>
            <View style={styles.controls}>{controls}</View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, minHeight: 116 },
    controls: { alignItems: 'center', gap: SPACING.xs, padding: SPACING.sm, pointerEvents: 'box-none' },
});
