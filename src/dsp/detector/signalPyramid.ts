import { createSignalWindow, type SignalWindow } from './signalWindow';

/** The newest window at four sample rates. */
export interface SignalPyramid {
    fullRate: SignalWindow;
    halfRate: SignalWindow;
    quarterRate: SignalWindow;
    eighthRate: SignalWindow;
    appendHop(hop: Float32Array): void;
}

/** Low-pass filters the newest hop of `source` with the kernel [1 4 6 4 1] / 16, and appends every second sample to `target`. */
function appendDecimatedHop(source: SignalWindow, target: SignalWindow): void {
    target.shiftByHop();
    const input = source.samples;
    const output = target.newestHop;
    const outputCount = output.length;
    let inputIndex = input.length - 2 * outputCount;
    let tap0 = input[inputIndex - 3];
    let tap1 = input[inputIndex - 2];
    let tap2 = input[inputIndex - 1];
    for (let outputIndex = 0; outputIndex < outputCount; outputIndex++) {
        const tap3 = input[inputIndex];
        const tap4 = input[inputIndex + 1];
        output[outputIndex] = (tap0 + 4 * (tap1 + tap3) + 6 * tap2 + tap4) / 16;
        tap0 = tap2;
        tap1 = tap3;
        tap2 = tap4;
        inputIndex += 2;
    }
}

export function createSignalPyramid(): SignalPyramid {
    const fullRate = createSignalWindow(1);
    const halfRate = createSignalWindow(2);
    const quarterRate = createSignalWindow(4);
    const eighthRate = createSignalWindow(8);

    function appendHop(hop: Float32Array): void {
        fullRate.shiftByHop();
        fullRate.newestHop.set(hop);
        appendDecimatedHop(fullRate, halfRate);
        appendDecimatedHop(halfRate, quarterRate);
        appendDecimatedHop(quarterRate, eighthRate);
    }

    return { fullRate, halfRate, quarterRate, eighthRate, appendHop };
}
