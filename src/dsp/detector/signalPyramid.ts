import { HOP_SIZE, WINDOW_SIZE } from '../frames';

/** The newest window, oldest sample first, low-pass filtered at three sample rates. The arrays are updated in place. */
export interface SignalPyramid {
    /** 6 dB down at 9 kHz. */
    fullRate: Float32Array;
    /** 6 dB down at 4 kHz. */
    halfRate: Float32Array;
    /** 6 dB down at 1 kHz. */
    eighthRate: Float32Array;
    appendHop(hop: Float32Array): void;
}

interface FilterStage {
    samples: Float32Array;
    /** Takes one hop at this stage's rate or a multiple of it, and returns a view of the filtered hop. */
    appendHop(hop: Float32Array): Float32Array;
}

/** Creates a window at 1 / `decimation` of the input rate, filtered with the binomial kernel [1 3 3 1] / 8. */
function createFilterStage(decimation: number): FilterStage {
    const samples = new Float32Array(WINDOW_SIZE / decimation);
    const retainedSamples = samples.subarray(HOP_SIZE / decimation);
    const newestHop = samples.subarray(retainedSamples.length);
    const delayLine = new Float32Array(3);

    function appendHop(hop: Float32Array): Float32Array {
        samples.set(retainedSamples);
        const outputCount = newestHop.length;
        const stride = hop.length / outputCount;
        let [tap1, tap2, tap3] = delayLine;
        for (let index = 0; index < outputCount; index++) {
            const tap0 = hop[index * stride];
            newestHop[index] = (tap0 + 3 * (tap1 + tap2) + tap3) / 8;
            tap3 = tap2;
            tap2 = tap1;
            tap1 = tap0;
        }
        // A non-finite sample must not reach the next hop.
        if (Number.isFinite(tap1 + tap2 + tap3)) delayLine.set([tap1, tap2, tap3]);
        return newestHop;
    }

    return { samples, appendHop };
}

export function createSignalPyramid(): SignalPyramid {
    const stages = [1, 2, 4, 8].map(createFilterStage);
    const [fullRate, halfRate, , eighthRate] = stages.map((stage) => stage.samples);

    /** Each stage's filter is also the next stage's anti-aliasing filter. */
    function appendHop(hop: Float32Array): void {
        let stageInput = hop;
        for (const stage of stages) stageInput = stage.appendHop(stageInput);
    }

    return { fullRate, halfRate, eighthRate, appendHop };
}
