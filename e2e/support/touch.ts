import type { Locator } from '@playwright/test';
import { getDevToolsSession } from './devToolsSession';

/** A finger's horizontal path, in fractions of the element's width. */
type FingerPath = [startFraction: number, endFraction: number];

interface GestureOptions {
    /** Chromium delivers at most one move per display frame. */
    moveCount?: number;
}

/** Sends real touch events along the element's horizontal centre line. */
async function moveFingers(element: Locator, fingerPaths: FingerPath[], { moveCount = 12 }: GestureOptions): Promise<void> {
    await element.tap({ trial: true });
    const box = await element.evaluate((node) => node.getBoundingClientRect().toJSON());
    const session = await getDevToolsSession(element.page());
    for (let moveIndex = 0; moveIndex <= moveCount; moveIndex++) {
        const touchPoints = fingerPaths.map(([startFraction, endFraction], id) => ({
            id,
            x: box.x + box.width * (startFraction + ((endFraction - startFraction) * moveIndex) / moveCount),
            y: box.y + box.height / 2,
        }));
        await session.send('Input.dispatchTouchEvent', { type: moveIndex === 0 ? 'touchStart' : 'touchMove', touchPoints });
    }
    // Lifting a moving finger starts a fling in Chromium, which then consumes the next tap.
    await element.page().waitForTimeout(100);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function swipeElement(element: Locator, direction: 'LEFT' | 'RIGHT', options: GestureOptions = {}): Promise<void> {
    return moveFingers(element, [direction === 'LEFT' ? [0.75, 0.25] : [0.25, 0.75]], options);
}

/** Pinches about the centre. A `scale` above 1 spreads the fingers. */
export function pinchElement(element: Locator, scale: number, options: GestureOptions = {}): Promise<void> {
    const startOffset = 0.4 / Math.max(1, scale);
    const fingerPaths = [-startOffset, startOffset].map((offset): FingerPath => [0.5 + offset, 0.5 + offset * scale]);
    return moveFingers(element, fingerPaths, options);
}
