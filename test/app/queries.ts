import { screen, within } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';

export function getReadoutLabel(): string {
    return screen.getByTestId('tuner-readout').props.accessibilityLabel;
}

export function getReadoutCents(): number {
    return Number(screen.getByTestId('readout-cents').props.children.replace('−', '-'));
}

/** Returns the labels of the time axis that are inside the graph, from left to right. */
export function listVisibleTicks(): string[] {
    return screen
        .getAllByTestId('time-tick')
        .filter((tick) => getAnimatedStyle(tick).opacity > 0)
        .map((tick) => within(tick).getByText(/./).props.children);
}

export function getLaneY(noteIndex: number): number {
    return getAnimatedStyle(screen.getByTestId(`lane-${noteIndex}`)).transform[0].translateY;
}

export function getZoomSpan(): string {
    return screen.getByTestId('zoom-span').props.children;
}
