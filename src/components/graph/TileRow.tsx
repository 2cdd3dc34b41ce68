import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PitchRange } from '../../analysis/graph/pitchRange';
import { fitPitchScale, TILE_STEPS } from '../../analysis/graph/tileGrid';
import { useGraphLayout } from '../../hooks/graph/useGraphLayout';
import { listStepIndexes, useVisibleSteps } from '../../hooks/graph/useVisibleSteps';
import { GraphTile, type TileContent } from './GraphTile';

interface TileRowProps extends TileContent {
    range: PitchRange;
    volumeHeight: number;
}

export const TileRow = memo(function TileRow({ range, ...tileProps }: TileRowProps): ReactElement | null {
    const { timeViewport, plotWidth, plotHeight } = useGraphLayout();
    const steps = useVisibleSteps(timeViewport, plotWidth, TILE_STEPS);
    const [scale, setScale] = useState(() => fitPitchScale(range, plotHeight, null));
    const fittedScale = fitPitchScale(range, plotHeight, scale);
    if (fittedScale !== scale) setScale(fittedScale);
    if (steps === null) return null;

    // A new key mounts each redrawn tile together with its transform. An update would apply the transform a frame late.
    return (
        <View key={`${steps.stepMs} ${scale.pxPerSemitone} ${scale.highPitch}`} style={styles.row}>
            {listStepIndexes(steps).map((index) => (
                <GraphTile key={index} startMs={index * steps.stepMs} durationMs={steps.stepMs} scale={scale} {...tileProps} />
            ))}
        </View>
    );
});

const styles = StyleSheet.create({ row: { position: 'absolute', inset: 0, overflow: 'hidden' } });
