import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getVoicedMs } from '../../analysis/gradeTotals';
import { computeHistogramBins, type IntonationTotals, type NoteBin } from '../../analysis/histogram';
import { formatNoteFilter, type NoteFilter } from '../../analysis/noteFilter';
import { gradeCents } from '../../music/grades';
import { listPitchClassesFromWrittenC } from '../../music/noteNames';
import type { TuningSettings } from '../../music/tuning';
import { GRADE_TEXT_TOKENS } from '../../styles/colors';
import { SPACING } from '../../styles/layout';
import { CompactText } from '../common/AppText';
import { GradeBar } from '../common/GradeBar';
import { Touchable } from '../common/Touchable';
import { describeDeviation, formatCents } from '../formatting/cents';
import { describeGradeTotals } from '../formatting/gradeTotals';
import { formatSeconds } from '../formatting/time';

export type Grouping = 'PITCH_CLASS' | 'OCTAVE';

export interface NoteListProps {
    noteBins: NoteBin[];
    settings: TuningSettings;
    onSelect: (filter: NoteFilter) => void;
}

/** With less time, which would read "0.0 s", a slur only passed through the note. */
const MINIMUM_PLAYED_MS = 50;

function listRows(
    noteBins: NoteBin[],
    grouping: Grouping,
    { instrument }: TuningSettings
): { filter: NoteFilter; totals: IntonationTotals }[] {
    if (grouping === 'OCTAVE') return noteBins.map((bin) => ({ filter: { noteIndex: bin.noteIndex }, totals: bin }));

    const writtenOrder = listPitchClassesFromWrittenC(instrument);
    return computeHistogramBins(noteBins)
        .sort((first, second) => writtenOrder.indexOf(first.pitchClass) - writtenOrder.indexOf(second.pitchClass))
        .map((bin) => ({ filter: { pitchClass: bin.pitchClass }, totals: bin }));
}

export function HistogramTable({ noteBins, grouping, settings, onSelect }: NoteListProps & { grouping: Grouping }): ReactElement {
    const allRows = listRows(noteBins, grouping, settings);
    const longestMs = Math.max(...allRows.map(({ totals }) => getVoicedMs(totals)));
    const rows = allRows.filter(({ totals }) => getVoicedMs(totals) >= Math.min(MINIMUM_PLAYED_MS, longestMs));

    return (
        <View style={styles.table}>
            <View aria-hidden style={styles.row}>
                <CompactText variant="overline" style={styles.barColumn}>
                    Note
                </CompactText>
                <CompactText variant="overline" style={styles.numberColumn}>
                    Time
                </CompactText>
                <CompactText variant="overline" style={styles.numberColumn}>
                    Cents
                </CompactText>
            </View>
            {rows.map(({ filter, totals }) => {
                const name = formatNoteFilter(filter, settings);
                const voicedMs = getVoicedMs(totals);
                const label = `${name}, ${formatSeconds(voicedMs)}, ${describeGradeTotals(totals)}, ${describeDeviation(totals.meanCents)} on average`;
                return (
                    <Touchable
                        key={name}
                        aria-label={label}
                        accessibilityHint="Shows this note in the graph"
                        onPress={() => onSelect(filter)}
                        style={styles.row}
                    >
                        <CompactText
                            variant="subheading"
                            color="text"
                            style={grouping === 'OCTAVE' ? styles.noteColumn : styles.pitchClassColumn}
                        >
                            {name}
                        </CompactText>
                        <View style={styles.barColumn}>
                            <GradeBar totals={totals} style={[styles.bar, { width: `${(voicedMs / longestMs) * 100}%` }]} />
                        </View>
                        <CompactText variant="number" style={styles.numberColumn}>
                            {formatSeconds(voicedMs)}
                        </CompactText>
                        <CompactText
                            variant="numberBold"
                            color={GRADE_TEXT_TOKENS[gradeCents(totals.meanCents, settings.pureToleranceCents)]}
                            style={styles.numberColumn}
                        >
                            {formatCents(totals.meanCents)}
                        </CompactText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    table: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
    row: { flexDirection: 'row', alignItems: 'center' },
    pitchClassColumn: { minWidth: 34 },
    noteColumn: { minWidth: 46 },
    barColumn: { flex: 1, marginRight: SPACING.sm },
    numberColumn: { minWidth: 54, textAlign: 'right' },
    bar: { minWidth: 5, height: 22 },
});
