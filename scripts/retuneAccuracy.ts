import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { type GradedFrames, gradeFrames } from '../src/analysis/gradedFrames';
import { createPitchDetector, DEFAULT_DETECTOR_OPTIONS } from '../src/dsp/detector/pitchDetector';
import { convertMsToSamples, getFrameTimeMs, UNVOICED_HZ } from '../src/dsp/frames';
import { resampleBlock } from '../src/dsp/shifter/resample';
import { CENTS_PER_OCTAVE, CENTS_PER_SEMITONE, convertPitchToHz } from '../src/music/pitch';
import { createTuning } from '../src/music/tuning';
import { convertPcmToSamples, convertSamplesToPcm, decodeWav } from '../src/storage/wav';
import { readCorpus, type Recording } from './accuracy/corpus';
import { runCommand } from './lib/command';
import { retuneSamples } from './lib/retuneSamples';

const FLAT_CENTS = 30;
const FLAT_RATIO = 2 ** (-FLAT_CENTS / CENTS_PER_OCTAVE);

/** The sustained part of a note is the span of its reference pitches, less these. */
const ATTACK_MS = 250;
const RELEASE_MS = 100;

const TOLERANCE_CENTS = 5;
const MAXIMUM_MEDIAN_CENTS = 0.5;
const MINIMUM_IN_TUNE_PCT = 98;
const MAXIMUM_LEVEL_CHANGE_DB = 0.2;

/** Only single notes have a `midi_note`. */
const labelsSchema = z.array(z.object({ path: z.string(), midi_note: z.number().nullish() }));

interface NoteScore {
    residualsCents: number[];
    levelChangeDb: number;
}

/** Lowers the pitch by playing `samples` more slowly. */
function flattenSamples(samples: Float32Array): Float32Array {
    // The interpolation reads one sample before its position and two after it.
    const output = new Int16Array(Math.floor((samples.length - 3) / FLAT_RATIO));
    resampleBlock(convertSamplesToPcm(samples), 1, 0, FLAT_RATIO, output);
    return convertPcmToSamples(output);
}

function analyzeSamples(samples: Float32Array): GradedFrames {
    return gradeFrames(createPitchDetector().processSamples(samples), createTuning());
}

function measureEnergyDb(samples: Float32Array): number {
    return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample * sample, 0));
}

function computeInTunePct(residualsCents: number[]): number {
    return (100 * residualsCents.filter((cents) => cents <= TOLERANCE_CENTS).length) / residualsCents.length;
}

/** Measures against the labelled `noteIndex`, so a frame that is retuned to an adjacent note counts as an error. */
async function scoreNote({ samples, referenceHz }: Recording, noteIndex: number): Promise<NoteScore> {
    const startMs = getFrameTimeMs(referenceHz.findIndex((frequencyHz) => frequencyHz !== UNVOICED_HZ)) + ATTACK_MS;
    const endMs = getFrameTimeMs(referenceHz.findLastIndex((frequencyHz) => frequencyHz !== UNVOICED_HZ)) - RELEASE_MS;
    const sliceSustain = (audio: Float32Array): Float32Array =>
        audio.subarray(convertMsToSamples(startMs / FLAT_RATIO), convertMsToSamples(endMs / FLAT_RATIO));
    if (endMs <= startMs) return { residualsCents: [], levelChangeDb: 0 };

    const input = flattenSamples(samples);
    const sustainedOutput = sliceSustain(decodeWav(await retuneSamples(input)));
    const voicedPitches = analyzeSamples(sustainedOutput).pitch.filter((pitch) => pitch !== 0);
    return {
        residualsCents: Array.from(voicedPitches, (pitch) => Math.abs(pitch - noteIndex) * CENTS_PER_SEMITONE),
        levelChangeDb: Math.abs(measureEnergyDb(sustainedOutput) - measureEnergyDb(sliceSustain(input))),
    };
}

function scorePhrase(samples: Float32Array): number {
    const { freqHz, cents } = analyzeSamples(samples);
    return computeInTunePct(Array.from(cents, Math.abs).filter((_, index) => freqHz[index] !== UNVOICED_HZ));
}

async function reportPhrase(path: string, { samples }: Recording): Promise<void> {
    const retunedPct = scorePhrase(decodeWav(await retuneSamples(samples))).toFixed(1);
    console.log(
        `${path}: ${retunedPct}% of voiced frames within ${TOLERANCE_CENTS} cents (${scorePhrase(samples).toFixed(1)}% as played)`
    );
}

/** Throws when the notes together miss a target. */
function reportNotes(scores: NoteScore[]): void {
    const residualsCents = scores.flatMap((score) => score.residualsCents).sort((first, second) => first - second);
    if (residualsCents.length === 0) throw new Error('The corpus has no sustained note with a midi_note');
    const medianCents = residualsCents[residualsCents.length >> 1];
    const inTunePct = computeInTunePct(residualsCents);
    const levelChangeDb = Math.max(...scores.map((score) => score.levelChangeDb));
    console.log(`${scores.length} notes made ${FLAT_CENTS} cents flat, ${residualsCents.length} sustained frames:`);
    console.log(`  median residual ${medianCents.toFixed(2)} cents (target: at most ${MAXIMUM_MEDIAN_CENTS})`);
    console.log(`  within ${TOLERANCE_CENTS} cents ${inTunePct.toFixed(2)}% (target: at least ${MINIMUM_IN_TUNE_PCT})`);
    console.log(`  largest level change ${levelChangeDb.toFixed(2)} dB (target: at most ${MAXIMUM_LEVEL_CHANGE_DB})`);
    if (medianCents > MAXIMUM_MEDIAN_CENTS || inTunePct < MINIMUM_IN_TUNE_PCT || levelChangeDb > MAXIMUM_LEVEL_CHANGE_DB) {
        throw new Error('The retuned notes miss a target');
    }
}

runCommand(async () => {
    const [directory] = process.argv.slice(2);
    if (!directory) throw new Error('Usage: npm run -s accuracy:retune -- DIRECTORY');
    const recordings = readCorpus(directory);
    const labels = labelsSchema.parse(JSON.parse(readFileSync(join(directory, 'manifest.json'), 'utf8')));
    const noteScores: NoteScore[] = [];
    for (const [index, { path, midi_note: noteIndex }] of labels.entries()) {
        if (typeof noteIndex !== 'number') {
            await reportPhrase(path, recordings[index]);
        } else if (convertPitchToHz(noteIndex) <= DEFAULT_DETECTOR_OPTIONS.maximumFrequencyHz) {
            noteScores.push(await scoreNote(recordings[index], noteIndex));
        }
    }
    reportNotes(noteScores);
});
