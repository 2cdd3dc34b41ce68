import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { GradedFrames } from '../../analysis/gradedFrames';
import { computeNoteBins } from '../../analysis/histogram';
import type { NoteFilter } from '../../analysis/noteFilter';
import { SPACING } from '../../styles/layout';
import { Card } from '../common/Card';
import { HistogramTable } from '../histogram/HistogramTable';
import { NoPitchMessage } from '../histogram/NoPitchMessage';
import { WeakNotes } from '../histogram/WeakNotes';

/** The histogram beside the graph, on tablets. */
export function SideHistogram({
    frames,
    onSelect,
}: {
    frames: GradedFrames;
    onSelect: (filter: NoteFilter) => void;
}): ReactElement {
    const { settings } = frames.tuning;
    const noteBins = useMemo(() => computeNoteBins(frames), [frames]);
    if (noteBins.length === 0) return <NoPitchMessage />;

    return (
        <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
            <Card style={styles.table}>
                <HistogramTable noteBins={noteBins} grouping="PITCH_CLASS" settings={settings} onSelect={onSelect} />
            </Card>
            <WeakNotes noteBins={noteBins} settings={settings} onSelect={onSelect} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: SPACING.sm }, table: { flexGrow: 1 } });
