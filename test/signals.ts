import { createRandom } from '../scripts/bench/signals';
import { SAMPLE_RATE_HZ } from '../src/dsp/frames';

export interface ToneOptions {
    /** Sum of the harmonics' amplitudes. */
    amplitude?: number;
    /** Relative amplitudes, from the fundamental upwards. */
    harmonics?: number[];
    /** Peak deviation. */
    vibratoCents?: number;
    vibratoHz?: number;
}

export function shiftFrequency(frequencyHz: number, cents: number): number {
    return frequencyHz * 2 ** (cents / 1200);
}

export function createSilence(durationSec: number): Float32Array {
    return new Float32Array(Math.round(durationSec * SAMPLE_RATE_HZ));
}

export function createTone(frequencyHz: number, durationSec: number, options: ToneOptions = {}): Float32Array {
    const { amplitude = 0.5, harmonics = [1], vibratoCents = 0, vibratoHz = 5.5 } = options;
    // Reading a global is slow inside Jest's sandbox.
    const { PI, sin } = Math;
    const gain = amplitude / harmonics.reduce((sum, harmonic) => sum + harmonic, 0);
    const samples = createSilence(durationSec);
    let phase = 0;
    for (let index = 0; index < samples.length; index++) {
        for (let harmonicIndex = 0; harmonicIndex < harmonics.length; harmonicIndex++) {
            samples[index] += gain * harmonics[harmonicIndex] * sin((harmonicIndex + 1) * phase);
        }
        const cents = vibratoCents * sin((2 * PI * vibratoHz * index) / SAMPLE_RATE_HZ);
        phase += (2 * PI * shiftFrequency(frequencyHz, cents)) / SAMPLE_RATE_HZ;
    }
    return samples;
}

export function concatenateSamples(...parts: Float32Array[]): Float32Array {
    const samples = new Float32Array(parts.reduce((sum, part) => sum + part.length, 0));
    let offset = 0;
    for (const part of parts) {
        samples.set(part, offset);
        offset += part.length;
    }
    return samples;
}

/** Returns seeded noise whose level falls by 6 dB an octave, like the rumble of a room. */
export function createBrownNoise(durationSec: number, rmsDb: number, seed = 1): Float32Array {
    const getRandom = createRandom(seed);
    let level = 0;
    const samples = createSilence(durationSec).map(() => (level = 0.998 * level + getRandom() - 0.5));
    const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
    return samples.map((sample) => (sample / rms) * 10 ** (rmsDb / 20));
}
