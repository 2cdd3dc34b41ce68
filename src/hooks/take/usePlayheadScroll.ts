import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { getViewFraction, setViewport, type TimeViewport } from '../graph/timeViewport';

/** The playhead travels to this fraction of the width; from there, the graph moves under it. */
const RESTING_FRACTION = 0.6;

export function usePlayheadScroll(viewport: TimeViewport, positionMs: SharedValue<number>, isEnabled: boolean): void {
    useAnimatedReaction(
        () => positionMs.get(),
        (currentMs, previousMs) => {
            if (!isEnabled || previousMs === null) return;
            const spanMs = viewport.spanMs.get();
            const fraction = getViewFraction(viewport, currentMs);
            if (fraction < 0 || fraction > 1) {
                setViewport(viewport, spanMs, currentMs, RESTING_FRACTION);
            } else if (fraction > RESTING_FRACTION) {
                // A playhead that starts further right drifts back at the speed of the audio, without a jump.
                const driftFraction = Math.abs(currentMs - previousMs) / spanMs;
                setViewport(viewport, spanMs, currentMs, Math.max(RESTING_FRACTION, fraction - 2 * driftFraction));
            }
        }
    );
}
