import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { computeGradePercentages, getVoicedMs, type GradeTotals } from '../../analysis/gradeTotals';
import { SPACING } from '../../styles/layout';
import { GradeBar } from '../common/GradeBar';
import { PureHeadline } from '../common/PureHeadline';
import { formatPlayingTime } from '../formatting/time';
import { GradeLegend } from './GradeLegend';

export function GradeSummary({ totals }: { totals: GradeTotals }): ReactElement {
    const percentages = computeGradePercentages(totals);
    return (
        <View>
            <PureHeadline purePct={percentages.PURE} label="pure" detail={`${formatPlayingTime(getVoicedMs(totals))} played`} />
            <GradeBar totals={totals} style={styles.bar} />
            <GradeLegend percentages={percentages} />
        </View>
    );
}

const styles = StyleSheet.create({ bar: { height: 10, marginTop: SPACING.xs, marginBottom: SPACING.md } });
