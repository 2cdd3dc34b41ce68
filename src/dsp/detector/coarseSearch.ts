import { HOP_SIZE } from '../frames';
import { findVertexOffset, sumSquaredDifferences } from './difference';
import type { SignalWindow } from './signalWindow';

const BLOCK_LENGTH = 64;
const STRIDE = 2;
const MAXIMUM_DEPTH = 0.35;
const DEPTH_RATIO = 2;
const DEPTH_MARGIN = 0.03;

/** Returns a function that finds the approximate period of the newest frame, in input samples, or null. */
export function createCoarseSearch(window: SignalWindow, minimumLag: number, maximumLag: number): () => number | null {
    const { samples, decimation } = window;
    const hopSize = HOP_SIZE / decimation;
    const periods = new Float64Array(maximumLag);
    const depths = new Float64Array(maximumLag);

    return () => {
        let dipCount = 0;
        let lowestDepth = Infinity;
        let total = 0;
        let left = 0;
        let middle = 0;
        for (let lag = 1; lag <= maximumLag && lowestDepth > DEPTH_MARGIN; lag++) {
            const startIndex = window.getCentredStart(hopSize + BLOCK_LENGTH + lag);
            const right =
                sumSquaredDifferences(samples, startIndex, BLOCK_LENGTH, STRIDE, lag) +
                sumSquaredDifferences(samples, startIndex + hopSize, BLOCK_LENGTH, STRIDE, lag);
            if (lag > minimumLag && middle < left && middle <= right) {
                const offset = findVertexOffset(left, middle, right);
                const value = middle - 0.25 * (left - right) * offset - 0.2 * (left - 2 * middle + right) * Math.abs(offset);
                periods[dipCount] = (lag - 1 + offset) * decimation;
                depths[dipCount] = Math.max(0, (value * (lag - 1)) / total);
                lowestDepth = Math.min(lowestDepth, depths[dipCount]);
                dipCount++;
            }
            total += right;
            left = middle;
            middle = right;
        }
        const threshold = Math.min(MAXIMUM_DEPTH, DEPTH_RATIO * lowestDepth + DEPTH_MARGIN);
        for (let index = 0; index < dipCount; index++) {
            if (depths[index] <= threshold) return periods[index];
        }
        return null;
    };
}
