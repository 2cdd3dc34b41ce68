import { SAMPLE_RATE_HZ } from '../../src/dsp/frames';
import { CENTS_PER_SEMITONE, convertPitchToHz } from '../../src/music/pitch';
import { BLOCK_DURATION_SEC, BLOCK_SIZE, countBlocks, generateSilence, type Signal } from './signals';

export interface PlayedNote {
    noteIndex: number;
    /** Deviation of the sustained part from equal temperament at A4 = 440 Hz. */
    cents: number;
    durationSec: number;
    /** Silence after the note. 0 slurs into the next note. */
    restSec: number;
}

interface OscillatorControls {
    frequencyHz: number;
    amplitude: number;
}

/** Strong odd harmonics, as on a clarinet. The sum is 1, so an amplitude up to 1 cannot clip. */
const HARMONIC_AMPLITUDES = [0.46, 0.1, 0.24, 0.05, 0.1, 0.02, 0.03];
const WAVETABLE_SIZE = 16384;
const WAVETABLE = new Float32Array(WAVETABLE_SIZE).map((_, index) => {
    const radians = (2 * Math.PI * index) / WAVETABLE_SIZE;
    return HARMONIC_AMPLITUDES.reduce(
        (sum, amplitude, harmonicIndex) => sum + amplitude * Math.sin((harmonicIndex + 1) * radians),
        0
    );
});

const ATTACK_SEC = 0.05;
const RELEASE_SEC = 0.08;
/** A tongued note starts this far from its sustained pitch, and approaches it exponentially. */
const SCOOP_CENTS = -26;
const SCOOP_TIME_CONSTANT_SEC = 0.08;

/** Plays `notes` with one oscillator, so that the phase is continuous through a slur. */
export function* generatePerformance(notes: Iterable<PlayedNote>): Signal {
    const renderBlock = createOscillator();
    let controls: OscillatorControls | null = null;
    let playingSec = 0;

    for (const note of notes) {
        const isTongued: boolean = controls === null;
        const blockCount = countBlocks(note.durationSec);
        for (let blockNumber = 1; blockNumber <= blockCount; blockNumber++) {
            playingSec += BLOCK_DURATION_SEC;
            const elapsedSec = blockNumber * BLOCK_DURATION_SEC;
            const remainingSec = (blockCount - blockNumber) * BLOCK_DURATION_SEC;
            const scoopCents = isTongued ? SCOOP_CENTS * Math.exp(-elapsedSec / SCOOP_TIME_CONSTANT_SEC) : 0;
            const cents = note.cents + scoopCents + computeWanderCents(playingSec);
            const envelope = Math.min(
                1,
                isTongued ? elapsedSec / ATTACK_SEC : 1,
                note.restSec > 0 ? remainingSec / RELEASE_SEC : 1
            );
            const nextControls: OscillatorControls = {
                frequencyHz: convertPitchToHz(note.noteIndex + cents / CENTS_PER_SEMITONE),
                amplitude: envelope * computeSustainAmplitude(playingSec),
            };
            yield renderBlock(controls ?? { ...nextControls, amplitude: 0 }, nextControls);
            controls = nextControls;
        }
        if (note.restSec > 0) {
            controls = null;
            yield* generateSilence(note.restSec);
        }
    }
}

/** Returns a function that renders the next block, with a linear ramp of both controls across it. */
function createOscillator(): (start: OscillatorControls, end: OscillatorControls) => Float32Array {
    let phaseCycles = 0;
    return (start, end) => {
        const block = new Float32Array(BLOCK_SIZE);
        const frequencyStepHz = (end.frequencyHz - start.frequencyHz) / BLOCK_SIZE;
        const amplitudeStep = (end.amplitude - start.amplitude) / BLOCK_SIZE;
        for (let index = 0; index < BLOCK_SIZE; index++) {
            block[index] = (start.amplitude + index * amplitudeStep) * WAVETABLE[Math.floor(phaseCycles * WAVETABLE_SIZE)];
            phaseCycles += (start.frequencyHz + index * frequencyStepHz) / SAMPLE_RATE_HZ;
            if (phaseCycles >= 1) {
                phaseCycles -= 1;
            }
        }
        return block;
    };
}

/** At most 3 cents, so that a centred note stays within the default tolerance. */
function computeWanderCents(timeSec: number): number {
    return 1.4 * computeSine(0.31, timeSec) + 0.8 * computeSine(1.13, timeSec) + 0.8 * computeSine(4.7, timeSec);
}

function computeSustainAmplitude(timeSec: number): number {
    return 0.38 + 0.14 * computeSine(0.11, timeSec) + 0.05 * computeSine(0.83, timeSec);
}

function computeSine(frequencyHz: number, timeSec: number): number {
    return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}
