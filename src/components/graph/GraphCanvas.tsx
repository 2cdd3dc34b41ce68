import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { clampValue } from '../../analysis/clampValue';
import type { PitchRange, PitchRangeFitter } from '../../analysis/graph/pitchRange';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import type { Size } from '../../hooks/app/useLayoutSize';
import { useSettings } from '../../hooks/app/useSettings';
import type { TimeViewport } from '../../hooks/graph/timeViewport';
import { type GraphGestureOptions, useGraphGestures } from '../../hooks/graph/useGraphGestures';
import { GraphLayoutContext } from '../../hooks/graph/useGraphLayout';
import { usePitchViewport } from '../../hooks/graph/usePitchViewport';
import { CompactText } from '../common/AppText';
import { AXIS_HEIGHT, GUTTER_WIDTH, LABEL_INSET } from './graphMetrics';
import type { TileContent } from './GraphTile';
import { NoteLanes } from './NoteLanes';
import { TileRow } from './TileRow';
import { TimeAxis, type TimeOrigin } from './TimeAxis';

export interface GraphContent extends TileContent {
    timeViewport: TimeViewport;
    timeOrigin: TimeOrigin;
    initialRange: PitchRange;
    fitRange: PitchRangeFitter;
    gestures: GraphGestureOptions;
    /** The lane to emphasise. */
    activeNoteIndex?: SharedValue<number>;
    /** Space between the plot and the card's right edge. */
    rightInset: number;
    /** Markers over the plot; they position themselves with `useGraphLayout`. */
    children: ReactNode;
}

export function GraphCanvas({ size, ...content }: GraphContent & { size: Size }): ReactElement {
    const { source, subscribe, highlightedSegments, timeViewport } = content;
    const styles = useStyles();
    const { showVolume } = useSettings();
    const volumeHeight = showVolume ? Math.round(clampValue(size.height / 8, 20, 40)) : 0;
    const plotWidth = size.width - GUTTER_WIDTH - content.rightInset;
    const plotHeight = size.height - volumeHeight - AXIS_HEIGHT;

    const { range, pitchViewport } = usePitchViewport(source, timeViewport, content.fitRange, content.initialRange);
    const gesture = useGraphGestures(timeViewport, GUTTER_WIDTH, plotWidth, content.gestures);
    const layout = useMemo(
        () => ({ timeViewport, pitchViewport, plotWidth, plotHeight }),
        [timeViewport, pitchViewport, plotWidth, plotHeight]
    );

    return (
        <GraphLayoutContext value={layout}>
            <GestureDetector gesture={gesture}>
                <View collapsable={false} style={styles.canvas}>
                    <NoteLanes tuning={source.tuning} range={range} activeNoteIndex={content.activeNoteIndex} />
                    {showVolume && (
                        <View testID="volume-strip" style={[styles.volumeStrip, { height: volumeHeight }]}>
                            <CompactText>Vol</CompactText>
                        </View>
                    )}
                    <TimeAxis origin={content.timeOrigin} rightInset={content.rightInset} />
                    <View style={[styles.plot, { width: plotWidth }]}>
                        <TileRow
                            source={source}
                            subscribe={subscribe}
                            highlightedSegments={highlightedSegments}
                            range={range}
                            volumeHeight={volumeHeight}
                        />
                        {content.children}
                    </View>
                </View>
            </GestureDetector>
        </GraphLayoutContext>
    );
}

const useStyles = createStylesHook((palette) => ({
    canvas: { flex: 1, pointerEvents: 'box-only' },
    volumeStrip: {
        justifyContent: 'center',
        paddingLeft: LABEL_INSET,
        borderTopWidth: StyleSheet.hairlineWidth,
        borderColor: palette.outline,
    },
    plot: { position: 'absolute', left: GUTTER_WIDTH, top: 0, bottom: AXIS_HEIGHT },
}));
