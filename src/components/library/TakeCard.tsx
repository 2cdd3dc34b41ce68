import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INSTRUMENTS } from '../../music/instruments';
import type { Take } from '../../storage/take';
import { SPACING } from '../../styles/layout';
import { AppText, CompactText } from '../common/AppText';
import { GradeBar } from '../common/GradeBar';
import { Touchable } from '../common/Touchable';
import { describeGradeTotals } from '../formatting/gradeTotals';
import { formatTakeDetails } from '../formatting/time';

function describeTake(take: Take): string {
    const { instrument } = take.settingsSnapshot;
    const parts = [formatTakeDetails(take)];
    if (instrument !== 'CONCERT') parts.push(INSTRUMENTS[instrument].label);
    if (take.isRecovered) parts.push('Recovered');
    return parts.join(' · ');
}

export function TakeCard({ take, onPress }: { take: Take; onPress: () => void }): ReactElement {
    const details = describeTake(take);
    return (
        <Touchable
            aria-label={`${take.name}, ${details}, ${describeGradeTotals(take.gradeTotals)}`}
            onPress={onPress}
            style={styles.card}
        >
            <View style={styles.row}>
                <View style={styles.texts}>
                    <AppText variant="subheading">{take.name}</AppText>
                    <AppText variant="caption" color="textMuted">
                        {details}
                    </AppText>
                </View>
                <View style={styles.score}>
                    <CompactText variant="heading" color="text">
                        {take.purePct}%
                    </CompactText>
                    <CompactText variant="caption">pure</CompactText>
                </View>
            </View>
            <GradeBar totals={take.gradeTotals} style={styles.bar} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: { gap: 10, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: 14 },
    // The right padding leaves room for the menu button.
    row: { flexDirection: 'row', gap: SPACING.sm, paddingRight: SPACING.xxl },
    texts: { flex: 1, gap: 2, paddingTop: 1 },
    score: { alignItems: 'flex-end' },
    bar: { height: 6 },
});
