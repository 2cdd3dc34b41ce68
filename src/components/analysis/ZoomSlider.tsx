import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import {
    getTimeAtFraction,
    getViewFraction,
    MINIMUM_SPAN_MS,
    setViewport,
    type TimeViewport,
} from '../../hooks/graph/timeViewport';
import { useThrottledValue } from '../../hooks/graph/useThrottledValue';
import { SPACING, TOUCH_TARGET_SIZE } from '../../styles/layout';
import { CompactText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { formatClock } from '../formatting/time';

/** Rendering the slider on every frame would make a pinch stutter. */
const UPDATE_INTERVAL_MS = 150;

/** The zoom level is the number of times that the whole take has been halved. */
export function ZoomSlider({ viewport, positionMs }: { viewport: TimeViewport; positionMs: SharedValue<number> }): ReactElement {
    const { palette } = useAppTheme();
    const maximumLevel = Math.log2(viewport.maximumSpanMs / MINIMUM_SPAN_MS);
    const spanMs = Math.round(useThrottledValue(viewport.spanMs, UPDATE_INTERVAL_MS, viewport.maximumSpanMs));
    const level = Math.log2(viewport.maximumSpanMs / spanMs);
    const spanText = spanMs < 60_000 ? `${Math.floor(spanMs / 1000)} s` : formatClock(spanMs);

    /** Zooms about the playhead while it is in view, and otherwise about the centre. */
    function setSpan(newSpanMs: number): void {
        const playheadFraction = getViewFraction(viewport, positionMs.get());
        const anchorFraction = playheadFraction >= 0 && playheadFraction <= 1 ? playheadFraction : 0.5;
        setViewport(viewport, newSpanMs, getTimeAtFraction(viewport, anchorFraction), anchorFraction);
    }

    return (
        <View style={styles.row}>
            <IconButton
                icon="magnify-minus-outline"
                label="Zoom out"
                color="textMuted"
                disabled={spanMs >= viewport.maximumSpanMs}
                onPress={() => setSpan(viewport.spanMs.get() * 2)}
            />
            <Slider
                testID="zoom-slider"
                accessibilityLabel={`Zoom, ${spanText} in view`}
                disabled={maximumLevel === 0}
                value={maximumLevel === 0 ? 1 : level / maximumLevel}
                onValueChange={(fraction) => setSpan(viewport.maximumSpanMs / 2 ** (fraction * maximumLevel))}
                tapToSeek
                minimumTrackTintColor={palette.primary}
                maximumTrackTintColor={palette.outline}
                thumbTintColor={palette.primary}
                style={styles.slider}
            />
            <IconButton
                icon="magnify-plus-outline"
                label="Zoom in"
                color="textMuted"
                disabled={spanMs <= MINIMUM_SPAN_MS}
                onPress={() => setSpan(viewport.spanMs.get() / 2)}
            />
            <CompactText testID="zoom-span" variant="number" style={styles.span}>
                {spanText}
            </CompactText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', marginLeft: -SPACING.sm, marginTop: -SPACING.xs },
    slider: { flex: 1, height: TOUCH_TARGET_SIZE },
    span: { minWidth: 40, textAlign: 'right' },
});
