import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { PATH_UNITS_PER_PX } from '../../analysis/graph/timeSlice';
import type { TracePaths } from '../../analysis/graph/tracePaths';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { GRADES } from '../../music/grades';
import { GRADE_FILL_TOKENS } from '../../styles/colors';

interface PitchTraceProps {
    paths: TracePaths;
    width: number;
    lineWidth: number;
}

/** The `Svg` is only as high as its content, because a phone rasterises all of it on each change. */
export function PitchTrace({ paths, width, lineWidth }: PitchTraceProps): ReactElement {
    const { palette } = useAppTheme();
    const colors = GRADES.map((grade) => palette[GRADE_FILL_TOKENS[grade]]);
    const top = Math.floor(paths.minimumY / PATH_UNITS_PER_PX - lineWidth);
    const height = Math.ceil(paths.maximumY / PATH_UNITS_PER_PX + lineWidth) - top;
    const viewBox = [0, top, width, height].map((px) => px * PATH_UNITS_PER_PX).join(' ');

    return (
        <Svg width={width} height={height} viewBox={viewBox} style={{ position: 'absolute', top }}>
            {paths.areas.map(
                (area, index) => area !== '' && <Path key={GRADES[index]} d={area} fill={colors[index]} fillOpacity={0.25} />
            )}
            {paths.slurs !== '' && (
                <Path d={paths.slurs} fill="none" stroke={palette.textMuted} strokeOpacity={0.6} strokeWidth={PATH_UNITS_PER_PX} />
            )}
            {paths.lines.map(
                (line, index) =>
                    line !== '' && (
                        <Path
                            key={GRADES[index]}
                            testID={`trace-${GRADES[index]}`}
                            d={line}
                            fill="none"
                            stroke={colors[index]}
                            strokeWidth={lineWidth * PATH_UNITS_PER_PX}
                            strokeLinecap="round"
                            strokeLinejoin="round"
                        />
                    )
            )}
        </Svg>
    );
}
