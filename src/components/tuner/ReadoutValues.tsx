import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TunerReading } from '../../analysis/tunerReading';
import { GRADE_LABELS } from '../../music/grades';
import { convertPitchToHz } from '../../music/pitch';
import { GRADE_TEXT_TOKENS } from '../../styles/colors';
import { SPACING } from '../../styles/layout';
import { CompactText } from '../common/AppText';
import { GRADE_ICONS } from '../common/gradeIcons';
import { Pill } from '../common/Pill';
import { formatCents } from '../formatting/cents';

export function ReadoutValues({ reading }: { reading: TunerReading | null }): ReactElement {
    const gradeColor = reading ? GRADE_TEXT_TOKENS[reading.grade] : 'textMuted';
    return (
        <View style={styles.container}>
            <View style={styles.row}>
                <CompactText testID="readout-cents" variant="numberLarge" color={gradeColor}>
                    {reading ? formatCents(reading.cents, 1) : '–'}
                </CompactText>
                <View style={styles.grade}>
                    {reading && <Pill label={GRADE_LABELS[reading.grade]} icon={GRADE_ICONS[reading.grade]} color={gradeColor} />}
                </View>
                <CompactText variant="numberLarge" color={reading ? 'text' : 'textMuted'}>
                    {reading ? convertPitchToHz(reading.pitch).toFixed(1) : '–'}
                </CompactText>
            </View>
            <View style={styles.row}>
                <CompactText variant="caption">cents</CompactText>
                <CompactText variant="caption">
                    {reading ? `Hz · target ${convertPitchToHz(reading.target.pitch).toFixed(1)}` : 'Hz'}
                </CompactText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignSelf: 'stretch', paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
    row: { flexDirection: 'row', justifyContent: 'space-between' },
    grade: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
