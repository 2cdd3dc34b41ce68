/** Ways to divide time into equal steps: the ticks of the axis, or the tiles. */
export interface TimeSteps {
    /** Ascending. */
    durationsMs: readonly number[];
    minimumWidth: number;
}

/** Returns the shortest step that is at least `minimumWidth` pixels wide, or else the longest. */
export function selectStepMs({ durationsMs, minimumWidth }: TimeSteps, msPerPx: number): number {
    'worklet';
    return durationsMs.find((durationMs) => durationMs >= minimumWidth * msPerPx) ?? durationsMs[durationsMs.length - 1];
}
