/** `maximum` wins when the limits cross. Runs on the JavaScript thread and on the UI thread. */
export function clampValue(value: number, minimum: number, maximum: number): number {
    'worklet';
    return Math.min(Math.max(value, minimum), maximum);
}
