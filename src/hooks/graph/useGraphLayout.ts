import { createContext } from 'react';
import type { ViewStyle } from 'react-native';
import { type AnimatedStyle, useAnimatedStyle } from 'react-native-reanimated';
import { useRequiredContext } from '../app/useRequiredContext';
import { getViewFraction, type TimeViewport } from './timeViewport';
import { getHeightFraction, type PitchViewport } from './usePitchViewport';

/** What the layers of a `PitchGraph` need to position themselves. The plot is the area of the trace. */
export interface GraphLayout {
    timeViewport: TimeViewport;
    pitchViewport: PitchViewport;
    plotWidth: number;
    plotHeight: number;
}

export const GraphLayoutContext = createContext<GraphLayout | null>(null);

export function useGraphLayout(): GraphLayout {
    return useRequiredContext(GraphLayoutContext, 'PitchGraph');
}

/** Returns the transform that keeps a view on one point of the plot. */
export function usePointStyle(timeMs: number, pitch: number): AnimatedStyle<ViewStyle> {
    const { timeViewport, pitchViewport, plotWidth, plotHeight } = useGraphLayout();
    return useAnimatedStyle(() => ({
        transform: [
            { translateX: getViewFraction(timeViewport, timeMs) * plotWidth },
            { translateY: getHeightFraction(pitchViewport, pitch) * plotHeight },
        ],
    }));
}
