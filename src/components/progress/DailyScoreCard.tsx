import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { getVoicedMs, sumGradeTotals } from '../../analysis/gradeTotals';
import { computeDailyScores } from '../../analysis/progress';
import type { Take } from '../../storage/take';
import { SPACING } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { PureHeadline } from '../common/PureHeadline';
import { formatCount } from '../formatting/quantities';
import { formatPlayingTime } from '../formatting/time';
import { DailyScoreChart } from './DailyScoreChart';

/** `takes` is not empty. */
export function DailyScoreCard({ takes, todayStartMs }: { takes: Take[]; todayStartMs: number }): ReactElement {
    const scores = useMemo(() => computeDailyScores(takes), [takes]);
    const latestScore = scores[scores.length - 1];
    const playedMs = getVoicedMs(sumGradeTotals(takes.map((take) => take.gradeTotals)));

    return (
        <Card style={styles.card}>
            <PureHeadline
                purePct={latestScore.purePct}
                label={latestScore.dayStartMs === todayStartMs ? 'pure today' : 'pure last time'}
                detail={`${formatCount(takes.length, 'take')} · ${formatPlayingTime(playedMs)}`}
            />
            <DailyScoreChart scores={scores} />
            {scores.length === 1 && (
                <AppText variant="caption" color="textMuted">
                    Record on another day to see a trend.
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md } });
