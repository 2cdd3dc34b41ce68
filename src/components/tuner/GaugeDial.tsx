import { memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import type { Grade } from '../../music/grades';
import { GRADE_FILL_TOKENS } from '../../styles/colors';
import { NUMBER_TYPEFACE } from '../../styles/typefaces';
import { formatCents } from '../formatting/cents';
import { buildPureZonePath, DIAL_HEIGHT, DIAL_RADIUS, DIAL_TICKS, GAUGE_WIDTH, getDialPoint } from './gaugeGeometry';

/** The outer labels sit slightly inside their ticks, to stay within the gauge's width. */
const LABELS = [-50, -30, 0, 30, 50].map((cents) => ({
    text: formatCents(cents),
    ...getDialPoint(cents * 0.93, DIAL_RADIUS + 19),
}));

interface GaugeDialProps {
    scale: number;
    toleranceCents: number;
    grade: Grade | null;
    /** The ticks from 0 to this value take the grade's colour. */
    activeCents: number;
}

export const GaugeDial = memo(function GaugeDial({ scale, toleranceCents, grade, activeCents }: GaugeDialProps): ReactElement {
    const { palette } = useAppTheme();
    const joinTicks = (isIncluded: (tick: (typeof DIAL_TICKS)[number]) => boolean): string =>
        DIAL_TICKS.filter(isIncluded)
            .map((tick) => tick.path)
            .join('');
    const isActive = (cents: number): boolean =>
        grade !== null && cents >= Math.min(0, activeCents) && cents <= Math.max(0, activeCents);

    return (
        <Svg
            width={GAUGE_WIDTH * scale}
            height={DIAL_HEIGHT * scale}
            viewBox={`0 0 ${GAUGE_WIDTH} ${DIAL_HEIGHT}`}
            strokeLinecap="round"
        >
            <Path d={buildPureZonePath(toleranceCents)} fill={palette.pureFill} fillOpacity={grade === 'PURE' ? 0.38 : 0.17} />
            <Path
                d={joinTicks((tick) => !tick.isMajor && !isActive(tick.cents))}
                stroke={palette.textMuted}
                strokeOpacity={0.5}
                strokeWidth={1.5}
            />
            <Path d={joinTicks((tick) => tick.isMajor && !isActive(tick.cents))} stroke={palette.textMuted} strokeWidth={2} />
            {grade !== null && (
                <Path d={joinTicks((tick) => isActive(tick.cents))} stroke={palette[GRADE_FILL_TOKENS[grade]]} strokeWidth={2} />
            )}
            {LABELS.map(({ text, x, y }) => (
                <Text
                    key={text}
                    x={x}
                    y={y + 4}
                    textAnchor="middle"
                    fontFamily={NUMBER_TYPEFACE.regular}
                    fontSize={scale < 0.9 ? 13 : 11}
                    fill={palette.textMuted}
                >
                    {text}
                </Text>
            ))}
        </Svg>
    );
});
