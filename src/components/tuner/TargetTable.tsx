import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useTuning } from '../../hooks/app/useSettings';
import { formatNoteName } from '../../music/noteNames';
import { convertPitchToHz, SEMITONES_PER_OCTAVE } from '../../music/pitch';
import { getOffsetCents } from '../../music/tuning';
import { SPACING } from '../../styles/layout';
import { CompactText } from '../common/AppText';
import { Card } from '../common/Card';
import { formatCents } from '../formatting/cents';
import { formatHz } from '../formatting/tuningLabels';

const C4_NOTE_INDEX = 60;

/** One octave of the scale's targets, for the side column of a tablet. */
export function TargetTable(): ReactElement {
    const { settings, targets } = useTuning();
    const tonicIndex = C4_NOTE_INDEX + settings.tonic;
    const octaveTargets = targets.filter(
        ({ noteIndex }) => noteIndex >= tonicIndex && noteIndex < tonicIndex + SEMITONES_PER_OCTAVE
    );

    return (
        <Card style={styles.card}>
            <ScrollView contentContainerStyle={styles.table} alwaysBounceVertical={false}>
                <View accessible style={styles.row}>
                    <CompactText variant="overline" style={styles.name}>
                        Note
                    </CompactText>
                    <CompactText variant="overline" style={styles.number}>
                        Target
                    </CompactText>
                    <CompactText variant="overline" style={styles.number}>
                        From equal
                    </CompactText>
                </View>
                {octaveTargets.map(({ noteIndex, pitch }) => (
                    <View key={noteIndex} accessible style={styles.row}>
                        <CompactText variant="label" color="text" style={styles.name}>
                            {formatNoteName(noteIndex, settings)}
                        </CompactText>
                        <CompactText variant="number" style={styles.number}>
                            {formatHz(convertPitchToHz(pitch))}
                        </CompactText>
                        <CompactText variant="number" style={styles.number}>
                            {formatCents(getOffsetCents(noteIndex, settings), 1)} cents
                        </CompactText>
                    </View>
                ))}
            </ScrollView>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, marginVertical: SPACING.xs },
    table: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
    row: { flexGrow: 1, maxHeight: 56, flexDirection: 'row', alignItems: 'center' },
    name: { flex: 1 },
    number: { flex: 2, textAlign: 'right' },
});
