import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { TILE_STEPS, TILE_WIDTH } from '../../analysis/graph/tileGrid';
import type { NoteSegment } from '../../analysis/noteSegments';
import { useGraphLayout, usePointStyle } from '../../hooks/graph/useGraphLayout';
import { useVisibleSteps } from '../../hooks/graph/useVisibleSteps';
import { gradeCents } from '../../music/grades';
import { GRADE_TEXT_TOKENS } from '../../styles/colors';
import { CompactText } from '../common/AppText';
import { formatCents } from '../formatting/cents';
import { LABEL_HEIGHT } from '../graph/graphMetrics';

const LABEL_WIDTH = 48;
const MINIMUM_SEGMENT_WIDTH = 20;

const SegmentLabel = memo(function SegmentLabel({
    segment,
    toleranceCents,
}: {
    segment: NoteSegment;
    toleranceCents: number;
}): ReactElement {
    const position = usePointStyle((segment.startMs + segment.endMs) / 2, segment.topPitch);
    return (
        <Animated.View style={[styles.label, position]}>
            <CompactText variant="axisBold" color={GRADE_TEXT_TOKENS[gradeCents(segment.meanCents, toleranceCents)]}>
                {formatCents(segment.meanCents)}
            </CompactText>
        </Animated.View>
    );
});

/** The mean cents over each segment in view that is wide enough for it. */
export const SegmentLabels = memo(function SegmentLabels({
    segments,
    toleranceCents,
}: {
    segments: NoteSegment[];
    toleranceCents: number;
}): ReactElement | null {
    const { timeViewport, plotWidth, plotHeight } = useGraphLayout();
    const steps = useVisibleSteps(timeViewport, plotWidth, TILE_STEPS);
    if (steps === null) return null;

    const viewStartMs = steps.firstIndex * steps.stepMs;
    const viewEndMs = (steps.lastIndex + 1) * steps.stepMs;
    const minimumDurationMs = (steps.stepMs * MINIMUM_SEGMENT_WIDTH) / TILE_WIDTH;
    return (
        <View style={[styles.labels, { height: plotHeight }]}>
            {segments
                .filter(({ startMs, endMs }) => endMs - startMs >= minimumDurationMs && endMs > viewStartMs && startMs < viewEndMs)
                .map((segment) => (
                    <SegmentLabel key={segment.startMs} segment={segment} toleranceCents={toleranceCents} />
                ))}
        </View>
    );
});

const styles = StyleSheet.create({
    labels: { overflow: 'hidden' },
    label: { position: 'absolute', left: -LABEL_WIDTH / 2, top: -LABEL_HEIGHT, width: LABEL_WIDTH, alignItems: 'center' },
});
