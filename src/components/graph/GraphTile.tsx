import { memo, type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { FrameSource } from '../../analysis/frameSource';
import { buildHighlightPath } from '../../analysis/graph/highlightPath';
import { getSliceRevision } from '../../analysis/graph/redrawInterval';
import { type PitchScale, TILE_WIDTH } from '../../analysis/graph/tileGrid';
import { buildTracePaths } from '../../analysis/graph/tracePaths';
import type { NoteSegment } from '../../analysis/noteSegments';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { getViewFraction } from '../../hooks/graph/timeViewport';
import { useGraphLayout } from '../../hooks/graph/useGraphLayout';
import { getHeightFraction } from '../../hooks/graph/usePitchViewport';
import { type Subscribe, subscribeToNothing } from '../../hooks/live/useChunkSubscription';
import { PitchTrace } from './PitchTrace';
import { VolumeArea } from './VolumeArea';

export interface TileContent {
    source: FrameSource;
    /** Reports that `source` has grown. */
    subscribe?: Subscribe;
    highlightedSegments?: readonly NoteSegment[];
}

interface GraphTileProps extends TileContent {
    startMs: number;
    durationMs: number;
    scale: PitchScale;
    volumeHeight: number;
}

/** Beyond this, notes are only a few pixels long, and a thinner line keeps them apart. */
const DENSE_MS_PER_PX = 150;

export const GraphTile = memo(function GraphTile(props: GraphTileProps): ReactElement {
    const { source, subscribe = subscribeToNothing, highlightedSegments, startMs, durationMs, scale, volumeHeight } = props;
    const { palette } = useAppTheme();
    const { timeViewport, pitchViewport, plotWidth, plotHeight } = useGraphLayout();

    const slice = { startMs, durationMs, width: TILE_WIDTH };
    useSyncExternalStore(subscribe, () => getSliceRevision(source, slice));

    const horizontalTransform = useAnimatedStyle(() => ({
        transform: [
            { translateX: getViewFraction(timeViewport, startMs) * plotWidth },
            { scaleX: ((durationMs / timeViewport.spanMs.get()) * plotWidth) / TILE_WIDTH },
        ],
    }));
    const verticalTransform = useAnimatedStyle(() => ({
        transform: [
            { translateY: getHeightFraction(pitchViewport, scale.highPitch) * plotHeight },
            { scaleY: plotHeight / (pitchViewport.highPitch.get() - pitchViewport.lowPitch.get()) / scale.pxPerSemitone },
        ],
    }));

    const tracePaths = buildTracePaths(source, slice, scale);
    const highlightPath = highlightedSegments ? buildHighlightPath(highlightedSegments, slice) : '';

    return (
        <Animated.View testID="graph-tile" style={[styles.tile, horizontalTransform]}>
            {highlightPath !== '' && (
                <Svg
                    testID="note-highlight"
                    width={TILE_WIDTH}
                    height={plotHeight + volumeHeight}
                    viewBox={`0 0 ${TILE_WIDTH} 1`}
                    preserveAspectRatio="none"
                    style={styles.highlight}
                >
                    <Path d={highlightPath} fill={palette.text} fillOpacity={0.1} />
                </Svg>
            )}
            <View style={[styles.traceClip, { height: plotHeight }]}>
                <Animated.View
                    style={[styles.trace, { height: (scale.highPitch - scale.lowPitch) * scale.pxPerSemitone }, verticalTransform]}
                >
                    {tracePaths && (
                        <PitchTrace
                            paths={tracePaths}
                            width={TILE_WIDTH}
                            lineWidth={durationMs / TILE_WIDTH > DENSE_MS_PER_PX ? 2 : 3}
                        />
                    )}
                </Animated.View>
            </View>
            {volumeHeight > 0 && <VolumeArea reader={source} slice={slice} height={volumeHeight} />}
        </Animated.View>
    );
});

const styles = StyleSheet.create({
    tile: { position: 'absolute', top: 0, bottom: 0, width: TILE_WIDTH, transformOrigin: 'left' },
    highlight: { position: 'absolute' },
    traceClip: { overflow: 'hidden' },
    trace: { transformOrigin: 'top' },
});
