import { HOP_SIZE, WINDOW_SIZE } from '../frames';

const HOPS_PER_WINDOW = WINDOW_SIZE / HOP_SIZE;
/** The level of digital silence; below the quantisation noise of 16-bit audio. */
const FLOOR_DB = -120;
const FLOOR_POWER = 10 ** (FLOOR_DB / 10);

export interface LevelMeter {
    appendHop(hop: Float32Array): void;
    /** Returns the newest window's level in dBFS, without its DC offset. A window with a non-finite sample counts as silence. */
    getRmsDb(): number;
}

/** Keeps sums per hop, so that each sample is read once and no running total can accumulate an error or a NaN. */
export function createLevelMeter(): LevelMeter {
    const hopSums = new Float64Array(HOPS_PER_WINDOW);
    const hopEnergies = new Float64Array(HOPS_PER_WINDOW);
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
        hopSums[oldestIndex] = sum;
        hopEnergies[oldestIndex] = energy;
        oldestIndex = (oldestIndex + 1) % HOPS_PER_WINDOW;
    }

    function getRmsDb(): number {
        let mean = 0;
        let meanSquare = 0;
        for (let index = 0; index < HOPS_PER_WINDOW; index++) {
            mean += hopSums[index] / WINDOW_SIZE;
            meanSquare += hopEnergies[index] / WINDOW_SIZE;
        }
        const power = meanSquare - mean * mean;
        return power > FLOOR_POWER ? 10 * Math.log10(power) : FLOOR_DB;
    }

    return { appendHop, getRmsDb };
}
