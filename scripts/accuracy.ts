import { createPitchDetector, DEFAULT_DETECTOR_OPTIONS, MINIMUM_FREQUENCY_HZ } from '../src/dsp/detector/pitchDetector';
import { INSTRUMENTS } from '../src/music/instruments';
import { readCorpus, type Recording } from './accuracy/corpus';
import { type DetectedTrack, type Score, scoreTracks } from './accuracy/scoring';
import { findMissedTargets } from './accuracy/targets';
import { runCommand } from './lib/command';
import { detectWithPitchy } from './lib/pitchyBaseline';

const DEFAULT_LIMIT_HZ = DEFAULT_DETECTOR_OPTIONS.maximumFrequencyHz;
const PICCOLO_LIMIT_HZ = INSTRUMENTS.PICCOLO.maximumFrequencyHz;

function detectTracks(recordings: Recording[], detect: (samples: Float32Array) => Float32Array): DetectedTrack[] {
    return recordings.map(({ samples, referenceHz }) => ({ referenceHz, detectedHz: detect(samples) }));
}

function detectWithLimit(samples: Float32Array, maximumFrequencyHz: number): Float32Array {
    return createPitchDetector({ ...DEFAULT_DETECTOR_OPTIONS, maximumFrequencyHz }).processSamples(samples).freqHz;
}

function printScore(label: string, score: Score): void {
    const columns = [
        label.padEnd(34),
        `frames ${String(score.frameCount).padStart(6)}`,
        `recall ${(100 * score.recall).toFixed(2).padStart(6)}%`,
        `gross errors ${(100 * score.grossErrorRate).toFixed(3)}%`,
        `median error ${score.medianErrorCents.toFixed(3)} cents`,
    ];
    console.log(columns.join('  '));
}

runCommand(() => {
    const [directory] = process.argv.slice(2);
    if (!directory) throw new Error('Usage: npm run -s accuracy -- DIRECTORY');
    const recordings = readCorpus(directory);
    const defaultTracks = detectTracks(recordings, (samples) => detectWithLimit(samples, DEFAULT_LIMIT_HZ));
    const piccoloTracks = detectTracks(recordings, (samples) => detectWithLimit(samples, PICCOLO_LIMIT_HZ));
    const scores = {
        centline: scoreTracks(defaultTracks, MINIMUM_FREQUENCY_HZ, DEFAULT_LIMIT_HZ),
        pitchy: scoreTracks(detectTracks(recordings, detectWithPitchy), MINIMUM_FREQUENCY_HZ, DEFAULT_LIMIT_HZ),
        aboveRange: scoreTracks(defaultTracks, DEFAULT_LIMIT_HZ, Infinity),
        piccolo: scoreTracks(piccoloTracks, DEFAULT_LIMIT_HZ, PICCOLO_LIMIT_HZ),
    };
    printScore('Centline', scores.centline);
    printScore('pitchy', scores.pitchy);
    printScore(`Centline above ${DEFAULT_LIMIT_HZ} Hz, default`, scores.aboveRange);
    printScore(`Centline above ${DEFAULT_LIMIT_HZ} Hz, piccolo`, scores.piccolo);

    const missedTargets = findMissedTargets(scores);
    if (missedTargets.length > 0) throw new Error(`Missed targets: ${missedTargets.join('; ')}`);
});
