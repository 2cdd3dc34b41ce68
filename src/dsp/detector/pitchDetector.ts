import { countFrames, HOP_SIZE, type MeasuredFrames, SAMPLE_RATE_HZ, UNVOICED_HZ, WINDOW_SIZE } from '../frames';
import { createLevelMeter } from './levelMeter';
import { estimatePeriod } from './periodEstimator';
import { createSignalPyramid } from './signalPyramid';

export const MINIMUM_FREQUENCY_HZ = 40;
export const MINIMUM_CLARITY = 0.8;
/** Widens the range by about 2 cents, so that measurement error does not drop a tone that is exactly at a limit. */
const RANGE_TOLERANCE = 1.001;
/** A sound that loses more in the half-rate filters lies above 6 kHz, where the search would find only its aliases. */
const MAXIMUM_FILTER_LOSS_DB = 14;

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

function isInRange(frequencyHz: number, maximumFrequencyHz: number): boolean {
    return frequencyHz >= MINIMUM_FREQUENCY_HZ / RANGE_TOLERANCE && frequencyHz <= maximumFrequencyHz * RANGE_TOLERANCE;
}

/** Creates a streaming coarse-to-fine YIN detector (de Cheveigné and Kawahara, 2002), described in docs/pitch-detection.md. */
export function createPitchDetector(initialOptions = DEFAULT_DETECTOR_OPTIONS): PitchDetector {
    const hop = new Float32Array(HOP_SIZE);
    const levelMeter = createLevelMeter();
    const pyramid = createSignalPyramid();
    const halfRateHop = pyramid.halfRate.subarray(-HOP_SIZE / 2);
    const halfRateMeter = createLevelMeter();
    let options = initialOptions;
    let sampleCount = 0;

    function detectFrequency(rmsDb: number): number {
        if (rmsDb < options.gateDb || rmsDb - halfRateMeter.getRmsDb() > MAXIMUM_FILTER_LOSS_DB) return UNVOICED_HZ;
        const estimate = estimatePeriod(pyramid);
        if (!estimate || 1 - estimate.aperiodicity < MINIMUM_CLARITY) return UNVOICED_HZ;
        const frequencyHz = SAMPLE_RATE_HZ / estimate.period;
        return isInRange(frequencyHz, options.maximumFrequencyHz) ? frequencyHz : UNVOICED_HZ;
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
            halfRateMeter.appendHop(halfRateHop);
            if (sampleCount < WINDOW_SIZE) continue;

            rmsDb[frameIndex] = levelMeter.getRmsDb();
            freqHz[frameIndex] = detectFrequency(rmsDb[frameIndex]);
            frameIndex++;
        }
        return { freqHz, rmsDb };
    }

    function setOptions(nextOptions: DetectorOptions): void {
        options = nextOptions;
    }

    return { processSamples, setOptions };
}
