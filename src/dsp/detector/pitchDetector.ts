import { countFrames, HOP_SIZE, type MeasuredFrames, SAMPLE_RATE_HZ, UNVOICED_HZ, WINDOW_SIZE } from '../frames';
import { createLevelMeter } from './levelMeter';
import { createPeriodEstimator } from './periodEstimator';
import { createSignalPyramid } from './signalPyramid';

const MINIMUM_FREQUENCY_HZ = 40;
const MINIMUM_CLARITY = 0.8;
/** Widens the range by about 2 cents, so that measurement error does not drop a tone that is exactly at a limit. */
const RANGE_TOLERANCE = 1.001;

export interface DetectorOptions {
    /** A frame whose `rmsDb` is below this has no pitch. */
    gateDb: number;
    maximumFrequencyHz: number;
}

export interface PitchDetector {
    /** Accepts any number of samples and returns the frames that they completed. The caller owns the returned arrays. */
    processSamples(samples: Float32Array): MeasuredFrames;
    /** Applies from the next frame. */
    setOptions(options: DetectorOptions): void;
}

export const DEFAULT_DETECTOR_OPTIONS: DetectorOptions = { gateDb: -50, maximumFrequencyHz: 2000 };

export function createPitchDetector(initialOptions = DEFAULT_DETECTOR_OPTIONS): PitchDetector {
    const hop = new Float32Array(HOP_SIZE);
    const levelMeter = createLevelMeter();
    const pyramid = createSignalPyramid();
    const estimatePeriod = createPeriodEstimator(pyramid);
    let options = initialOptions;
    let sampleCount = 0;

    function detectFrequency(): number {
        const minimumPeriod = SAMPLE_RATE_HZ / options.maximumFrequencyHz / RANGE_TOLERANCE;
        const maximumPeriod = (SAMPLE_RATE_HZ / MINIMUM_FREQUENCY_HZ) * RANGE_TOLERANCE;
        const { period, aperiodicity } = estimatePeriod(minimumPeriod);
        const isVoiced = 1 - aperiodicity >= MINIMUM_CLARITY && period >= minimumPeriod && period <= maximumPeriod;
        return isVoiced ? SAMPLE_RATE_HZ / period : UNVOICED_HZ;
    }

    function processSamples(samples: Float32Array): MeasuredFrames {
        const frameCount = countFrames(sampleCount + samples.length) - countFrames(sampleCount);
        const freqHz = new Float32Array(frameCount);
        const rmsDb = new Float32Array(frameCount);
        let frameIndex = 0;
        let readIndex = 0;
        while (readIndex < samples.length) {
            const hopOffset = sampleCount % HOP_SIZE;
            const chunk = samples.subarray(readIndex, readIndex + HOP_SIZE - hopOffset);
            hop.set(chunk, hopOffset);
            readIndex += chunk.length;
            sampleCount += chunk.length;
            if (sampleCount % HOP_SIZE !== 0) break;

            levelMeter.appendHop(hop);
            pyramid.appendHop(hop);
            if (sampleCount < WINDOW_SIZE) continue;

            rmsDb[frameIndex] = levelMeter.getRmsDb();
            freqHz[frameIndex] = rmsDb[frameIndex] < options.gateDb ? UNVOICED_HZ : detectFrequency();
            frameIndex++;
        }
        return { freqHz, rmsDb };
    }

    function setOptions(nextOptions: DetectorOptions): void {
        options = nextOptions;
    }

    return { processSamples, setOptions };
}
