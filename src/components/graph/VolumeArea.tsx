import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { FrameReader } from '../../analysis/frameSource';
import { PATH_UNITS_PER_PX, type TimeSlice } from '../../analysis/graph/timeSlice';
import { buildVolumePath } from '../../analysis/graph/volumePath';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { blendColors } from '../../styles/colors';

/** The area is opaque and reaches under the next tile, so that no seam shows between them. */
const OVERLAP_PX = 2;

export function VolumeArea({ reader, slice, height }: { reader: FrameReader; slice: TimeSlice; height: number }): ReactElement {
    const { palette } = useAppTheme();
    const width = slice.width + OVERLAP_PX;
    const path = buildVolumePath(
        reader,
        { startMs: slice.startMs, durationMs: (slice.durationMs * width) / slice.width, width },
        height
    );
    return (
        <Svg width={width} height={height} viewBox={`0 0 ${width * PATH_UNITS_PER_PX} ${height * PATH_UNITS_PER_PX}`}>
            {path !== '' && <Path d={path} fill={blendColors(palette.textMuted, 0.4, palette.surface)} />}
        </Svg>
    );
}
