import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { type Grade, GRADE_LABELS, GRADES } from '../../music/grades';
import { GRADE_FILL_TOKENS } from '../../styles/colors';
import { SPACING } from '../../styles/layout';
import { AppText } from '../common/AppText';

export function GradeLegend({ percentages }: { percentages: Record<Grade, number> }): ReactElement {
    const { palette } = useAppTheme();
    return (
        <View style={styles.legend}>
            {GRADES.map((grade) => (
                <View key={grade} style={styles.entry}>
                    <View style={[styles.dot, { backgroundColor: palette[GRADE_FILL_TOKENS[grade]] }]} />
                    <AppText variant="caption">
                        {GRADE_LABELS[grade]} {percentages[grade]}%
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm },
    entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    dot: { width: 8, height: 8, borderRadius: 4 },
});
