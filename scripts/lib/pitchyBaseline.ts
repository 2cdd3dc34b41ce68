import { PitchDetector } from 'pitchy';
import { DEFAULT_DETECTOR_OPTIONS, MINIMUM_CLARITY, MINIMUM_FREQUENCY_HZ } from '../../src/dsp/detector/pitchDetector';
import { countFrames, HOP_SIZE, SAMPLE_RATE_HZ, UNVOICED_HZ, WINDOW_SIZE } from '../../src/dsp/frames';

/** Returns pitchy's `freqHz` for each frame, with the app's default window, hop, gate, clarity threshold and range. */
export function detectWithPitchy(samples: Float32Array): Float32Array {
    const { gateDb, maximumFrequencyHz } = DEFAULT_DETECTOR_OPTIONS;
    const detector = PitchDetector.forFloat32Array(WINDOW_SIZE);
    // pitchy's `minVolumeDecibels` divides by 10, so it is not in dBFS.
    detector.minVolumeAbsolute = 10 ** (gateDb / 20);
    return Float32Array.from({ length: countFrames(samples.length) }, (_, frameIndex) => {
        const startIndex = frameIndex * HOP_SIZE;
        const [frequencyHz, clarity] = detector.findPitch(samples.subarray(startIndex, startIndex + WINDOW_SIZE), SAMPLE_RATE_HZ);
        const isVoiced = clarity >= MINIMUM_CLARITY && frequencyHz >= MINIMUM_FREQUENCY_HZ && frequencyHz <= maximumFrequencyHz;
        return isVoiced ? frequencyHz : UNVOICED_HZ;
    });
}
