import { act, fireEvent, screen } from 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { GUTTER_WIDTH } from '../../src/components/graph/graphMetrics';

/** The width of the plot in Analysis. */
export const PLOT_WIDTH = 300;

const SIZES_BY_TEST_ID = {
    'pitch-graph': { width: GUTTER_WIDTH + PLOT_WIDTH, height: 320 },
    'overview-strip': { width: PLOT_WIDTH, height: 48 },
};

/** An effect can schedule a timer whose render mounts another effect, so time advances in several steps. */
const STEP_COUNT = 5;

/** The test renderer computes no layout. */
function layOutGraphs() {
    for (const [testId, layout] of Object.entries(SIZES_BY_TEST_ID)) {
        for (const view of screen.queryAllByTestId(testId)) {
            if (view.children.length === 0) fireEvent(view, 'layout', { nativeEvent: { layout } });
        }
    }
}

export async function advanceTime(durationMs = 200) {
    for (let step = 0; step < STEP_COUNT; step++) {
        await act(() => jest.advanceTimersByTimeAsync(durationMs / STEP_COUNT));
        layOutGraphs();
    }
}

/** Runs an event from outside the screens, such as a call, and lets the app react. */
export async function triggerEvent(emitEvent: () => unknown) {
    await act(async () => emitEvent());
    await advanceTime();
}

export function getControl(role: string, name: string | RegExp) {
    return screen.getByRole(role, { name });
}

export async function pressControl(role: string, name: string | RegExp) {
    fireEvent.press(getControl(role, name));
    await advanceTime();
}

export function pressButton(name: string | RegExp) {
    return pressControl('button', name);
}

export async function holdButton(name: string, durationMs: number) {
    const button = getControl('button', name);
    fireEvent(button, 'longPress');
    await advanceTime(durationMs);
    fireEvent(button, 'pressOut');
    await advanceTime();
}

export async function openTab(label: string) {
    fireEvent.press(screen.getByLabelText(label));
    await advanceTime();
}

export function typeText(label: string, text: string) {
    fireEvent.changeText(screen.getByLabelText(label), text);
}

export function performGesture(testId: string, startEvent: object, endEvent: object) {
    return triggerEvent(() =>
        fireGestureHandler(getByGestureTestId(testId), [
            { ...startEvent, state: State.BEGAN },
            { ...startEvent, state: State.ACTIVE },
            { ...endEvent, state: State.ACTIVE },
            { ...endEvent, state: State.END },
        ])
    );
}

export function panGraph(translationX: number, velocityX = 0) {
    return performGesture('graph-pan', { translationX: 0 }, { translationX, velocityX });
}

/** `widthFraction` locates the fingers in the plot. */
export function pinchGraph(scale: number, widthFraction = 0.5) {
    const focalX = GUTTER_WIDTH + widthFraction * PLOT_WIDTH;
    return performGesture('graph-pinch', { scale: 1, focalX }, { scale, focalX });
}

export function tapGraph(widthFraction: number) {
    const touch = { x: GUTTER_WIDTH + widthFraction * PLOT_WIDTH };
    return performGesture('graph-tap', touch, touch);
}
