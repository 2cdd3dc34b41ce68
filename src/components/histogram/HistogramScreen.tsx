import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { sumGradeTotals } from '../../analysis/gradeTotals';
import { computeNoteBins } from '../../analysis/histogram';
import type { NoteFilter } from '../../analysis/noteFilter';
import { createAnalysisHref, createHighlightParams } from '../../hooks/app/navigation';
import { SPACING } from '../../styles/layout';
import type { LoadedTakeProps } from '../analysis/TakeLoader';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { ScrollColumn } from '../common/ScrollColumn';
import { SegmentedControl } from '../common/SegmentedControl';
import { describeTuning } from '../formatting/tuningLabels';
import { GradeSummary } from './GradeSummary';
import { type Grouping, HistogramTable } from './HistogramTable';
import { NoPitchMessage } from './NoPitchMessage';
import { WeakNotes } from './WeakNotes';

const GROUPING_OPTIONS: { value: Grouping; label: string }[] = [
    { value: 'PITCH_CLASS', label: 'By note' },
    { value: 'OCTAVE', label: 'By octave' },
];

export function HistogramScreen({ take, frames }: LoadedTakeProps): ReactElement {
    const { settings } = frames.tuning;
    const [grouping, setGrouping] = useState<Grouping>('PITCH_CLASS');
    const noteBins = useMemo(() => computeNoteBins(frames), [frames]);
    const highlightNote = (filter: NoteFilter): void =>
        router.dismissTo(createAnalysisHref(take.id, createHighlightParams(filter)));

    return (
        <Screen header={<ScreenHeader title="Histogram" subtitle={take.name} hasBackButton />}>
            {noteBins.length === 0 ? (
                <NoPitchMessage />
            ) : (
                <ScrollColumn>
                    <Card style={styles.summary}>
                        <GradeSummary totals={sumGradeTotals(noteBins)} />
                        <AppText variant="caption" color="textMuted">
                            {describeTuning(settings)}
                        </AppText>
                    </Card>
                    <SegmentedControl label="Grouping" options={GROUPING_OPTIONS} value={grouping} onChange={setGrouping} />
                    <Card>
                        <HistogramTable noteBins={noteBins} grouping={grouping} settings={settings} onSelect={highlightNote} />
                    </Card>
                    <WeakNotes noteBins={noteBins} settings={settings} onSelect={highlightNote} />
                </ScrollColumn>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
