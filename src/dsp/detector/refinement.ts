import { findVertexOffset, sumSquaredDifferences } from './difference';
import type { SignalPyramid } from './signalPyramid';
import type { SignalWindow } from './signalWindow';

const SPAN = 1024;
const PAIR_COUNT = 128;
const TARGET_LAG = 600;
const MAXIMUM_STEP_COUNT = 4;

function findNearestMinimum(window: SignalWindow, initialLag: number): number {
    const { samples, decimation } = window;
    const length = SPAN / decimation;
    let lag = Math.round(initialLag / decimation);
    const startIndex = window.getCentredStart(length + lag + MAXIMUM_STEP_COUNT + 1);
    const measureDifference = (atLag: number): number =>
        sumSquaredDifferences(samples, startIndex, length, length / PAIR_COUNT, atLag);
    let left = measureDifference(lag - 1);
    let middle = measureDifference(lag);
    let right = measureDifference(lag + 1);
    for (let step = 0; left < middle || right < middle; step++) {
        if (step === MAXIMUM_STEP_COUNT) return lag * decimation;
        if (left < right) {
            lag--;
            right = middle;
            middle = left;
            left = measureDifference(lag - 1);
        } else {
            lag++;
            left = middle;
            middle = right;
            right = measureDifference(lag + 1);
        }
    }
    return (lag + findVertexOffset(left, middle, right)) * decimation;
}

export function refinePeriod(pyramid: SignalPyramid, coarsePeriod: number): number {
    const window = coarsePeriod < 96 ? pyramid.halfRate : pyramid.quarterRate;
    const periodCount = Math.max(1, Math.floor(TARGET_LAG / coarsePeriod));
    const period = periodCount > 4 ? findNearestMinimum(window, 4 * coarsePeriod) / 4 : coarsePeriod;
    return findNearestMinimum(window, periodCount * period) / periodCount;
}
