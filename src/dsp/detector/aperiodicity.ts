import type { SignalWindow } from './signalWindow';

const SPAN = 1024;
const PAIR_COUNT = 128;
const POSITION_STEP = 0.7548776662466927;
const LAG_STEP = 0.5698402909980532;

export function measureAperiodicity(window: SignalWindow, period: number): number {
    const { samples } = window;
    const lag = Math.floor(period);
    const fraction = period - lag;
    const startIndex = window.getCentredStart(SPAN + lag + 1);
    let periodSum = 0;
    let referenceSum = 0;
    for (let pair = 1; pair <= PAIR_COUNT; pair++) {
        const index = startIndex + ((((pair * POSITION_STEP) % 1) * SPAN) | 0);
        const sample = samples[index];
        const periodDifference = sample - (1 - fraction) * samples[index + lag] - fraction * samples[index + lag + 1];
        const referenceDifference = sample - samples[index + ((((pair * LAG_STEP) % 1) * period) | 0)];
        periodSum += periodDifference * periodDifference;
        referenceSum += referenceDifference * referenceDifference;
    }
    return referenceSum > 0 ? periodSum / referenceSum : 1;
}
