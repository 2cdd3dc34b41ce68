import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Text } from 'react-native-svg';
import type { DailyScore } from '../../analysis/progress';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { useLayoutSize } from '../../hooks/app/useLayoutSize';
import { NUMBER_TYPEFACE } from '../../styles/typefaces';
import { CompactText } from '../common/AppText';
import { formatDay } from '../formatting/time';

const HEIGHT = 124;
const AXIS_WIDTH = 36;
const INSET = 8;
const AXIS_STEP_PCT = 20;

/** Closer dots merge, so only the line is drawn. */
const MINIMUM_DOT_SPACING = 7;

function ScorePlot({ scores, width }: { scores: DailyScore[]; width: number }): ReactElement {
    const { palette } = useAppTheme();
    const percentages = scores.map((score) => score.purePct);
    const lowPct = Math.min(100 - AXIS_STEP_PCT, Math.floor(Math.min(...percentages) / AXIS_STEP_PCT) * AXIS_STEP_PCT);
    const highPct = Math.max(lowPct + AXIS_STEP_PCT, Math.ceil(Math.max(...percentages) / AXIS_STEP_PCT) * AXIS_STEP_PCT);
    const periodMs = scores[scores.length - 1].dayStartMs - scores[0].dayStartMs;
    const plotWidth = width - AXIS_WIDTH - 2 * INSET;

    const getX = (dayStartMs: number): number =>
        AXIS_WIDTH + INSET + plotWidth * (periodMs === 0 ? 0.5 : (dayStartMs - scores[0].dayStartMs) / periodMs);
    const getY = (purePct: number): number => INSET + ((HEIGHT - 2 * INSET) * (highPct - purePct)) / (highPct - lowPct);
    const points = scores.map((score) => `${getX(score.dayStartMs).toFixed(1)} ${getY(score.purePct).toFixed(1)}`);

    return (
        <Svg width={width} height={HEIGHT} strokeLinecap="round" strokeLinejoin="round">
            {[lowPct, (lowPct + highPct) / 2, highPct].map((gridPct) => (
                <Fragment key={gridPct}>
                    <Line x1={AXIS_WIDTH} x2={width} y1={getY(gridPct)} y2={getY(gridPct)} stroke={palette.outline} />
                    <Text y={getY(gridPct) + 4} fontFamily={NUMBER_TYPEFACE.regular} fontSize={11} fill={palette.textMuted}>
                        {`${gridPct}%`}
                    </Text>
                </Fragment>
            ))}
            <Path
                d={`M${points.join(' ')}V${getY(lowPct)}H${getX(scores[0].dayStartMs)}Z`}
                fill={palette.pureFill}
                fillOpacity={0.08}
            />
            <Path d={`M${points.join(' ')}`} fill="none" stroke={palette.pureFill} strokeWidth={2.5} />
            {plotWidth / scores.length >= MINIMUM_DOT_SPACING && (
                <Path d={points.map((point) => `M${point}h0.1`).join('')} stroke={palette.pureFill} strokeWidth={7} />
            )}
        </Svg>
    );
}

/** `scores` is not empty, and runs from the oldest day to the newest. */
export function DailyScoreChart({ scores }: { scores: DailyScore[] }): ReactElement {
    const [size, handleLayout] = useLayoutSize();
    const endScores = scores.length === 1 ? scores : [scores[0], scores[scores.length - 1]];
    const summary = endScores.map((score) => `${score.purePct}% (${formatDay(score.dayStartMs)})`).join(' to ');

    return (
        <View accessible role="img" aria-label={`Pure percentage by day: ${summary}`}>
            <View onLayout={handleLayout} style={styles.plot}>
                {size && <ScorePlot scores={scores} width={size.width} />}
            </View>
            <View style={[styles.days, scores.length === 1 && styles.singleDay]}>
                {endScores.map(({ dayStartMs }) => (
                    <CompactText key={dayStartMs}>{formatDay(dayStartMs)}</CompactText>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    plot: { height: HEIGHT },
    days: { flexDirection: 'row', justifyContent: 'space-between', paddingLeft: AXIS_WIDTH },
    singleDay: { justifyContent: 'center' },
});
