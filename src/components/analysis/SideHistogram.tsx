import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { GradedFrames } from '../../analysis/gradedFrames';
import { computeNoteBins } from '../../analysis/histogram';
import type { NoteFilter } from '../../analysis/noteFilter';
import { Card } from '../common/Card';
import { HistogramTable } from '../histogram/HistogramTable';

/** The histogram beside the graph, on tablets. */
export function SideHistogram({
    frames,
    onSelect,
}: {
    frames: GradedFrames;
    onSelect: (filter: NoteFilter) => void;
}): ReactElement {
    const noteBins = useMemo(() => computeNoteBins(frames), [frames]);
    return (
        <Card style={styles.card}>
            <ScrollView>
                <HistogramTable noteBins={noteBins} grouping="PITCH_CLASS" settings={frames.tuning.settings} onSelect={onSelect} />
            </ScrollView>
        </Card>
    );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
