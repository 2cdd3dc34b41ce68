import { PitchDetector } from 'pitchy';
import { countFrames, HOP_SIZE, SAMPLE_RATE_HZ, UNVOICED_HZ, WINDOW_SIZE } from '../../src/dsp/frames';

/** Returns pitchy's `freqHz` for each frame, with the app's default window, hop, gate, clarity threshold and range. */
export function detectWithPitchy(samples: Float32Array): Float32Array {
    const detector = PitchDetector.forFloat32Array(WINDOW_SIZE);
    detector.minVolumeAbsolute = 10 ** (-50 / 20);
    return new Float32Array(countFrames(samples.length)).map((_, frameIndex) => {
        const startIndex = frameIndex * HOP_SIZE;
        const [frequencyHz, clarity] = detector.findPitch(samples.subarray(startIndex, startIndex + WINDOW_SIZE), SAMPLE_RATE_HZ);
        return clarity >= 0.8 && frequencyHz >= 40 && frequencyHz <= 2000 ? frequencyHz : UNVOICED_HZ;
    });
}
