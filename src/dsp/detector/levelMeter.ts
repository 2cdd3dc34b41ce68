import { HOP_SIZE, WINDOW_SIZE } from '../frames';

const HOPS_PER_WINDOW = WINDOW_SIZE / HOP_SIZE;
/** The level of digital silence; below the quantisation noise of 16-bit audio. */
const FLOOR_DB = -120;
const FLOOR_POWER = 10 ** (FLOOR_DB / 10);

interface LevelMeter {
    /** Takes one hop at any sample rate. */
    appendHop(hop: Float32Array): void;
    /** Returns the newest window's level in dBFS, without its DC offset. A window with a non-finite sample counts as silence. */
    getRmsDb(): number;
}

/** Keeps means per hop, so that each sample is read once and no running total can accumulate an error or a NaN. */
export function createLevelMeter(): LevelMeter {
    const hopMeans = new Float64Array(HOPS_PER_WINDOW);
    const hopMeanSquares = new Float64Array(HOPS_PER_WINDOW);
    let oldestIndex = 0;

    function appendHop(hop: Float32Array): void {
        const sampleCount = hop.length;
        let sum = 0;
        let energy = 0;
        for (let index = 0; index < sampleCount; index++) {
            const sample = hop[index];
            sum += sample;
            energy += sample * sample;
        }
        hopMeans[oldestIndex] = sum / sampleCount;
        hopMeanSquares[oldestIndex] = energy / sampleCount;
        oldestIndex = (oldestIndex + 1) % HOPS_PER_WINDOW;
    }

    function getRmsDb(): number {
        let mean = 0;
        let meanSquare = 0;
        for (let index = 0; index < HOPS_PER_WINDOW; index++) {
            mean += hopMeans[index] / HOPS_PER_WINDOW;
            meanSquare += hopMeanSquares[index] / HOPS_PER_WINDOW;
        }
        const power = meanSquare - mean * mean;
        return power > FLOOR_POWER ? 10 * Math.log10(power) : FLOOR_DB;
    }

    return { appendHop, getRmsDb };
}
