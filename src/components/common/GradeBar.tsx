import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { GradeTotals } from '../../analysis/gradeTotals';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { GRADES } from '../../music/grades';
import { GRADE_FILL_TOKENS } from '../../styles/colors';
import { RADIUS } from '../../styles/layout';

/** Flat, pure and sharp time, stacked from left to right. `style` gives the size. */
export function GradeBar({ totals, style }: { totals: GradeTotals; style: StyleProp<ViewStyle> }): ReactElement {
    const { palette } = useAppTheme();
    const durationsMs = { FLAT: totals.flatMs, PURE: totals.pureMs, SHARP: totals.sharpMs };
    const playedGrades = GRADES.filter((grade) => durationsMs[grade] > 0);
    return (
        <View style={[styles.bar, playedGrades.length === 0 && { backgroundColor: palette.surfaceVariant }, style]}>
            {playedGrades.map((grade) => (
                <View key={grade} style={{ flex: durationsMs[grade], backgroundColor: palette[GRADE_FILL_TOKENS[grade]] }} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', gap: 1.5, overflow: 'hidden', borderRadius: RADIUS.sm } });
