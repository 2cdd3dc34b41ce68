import { gradeFrames } from '../src/analysis/gradedFrames';
import { getPitchFrame } from '../src/analysis/pitchFrame';
import { createPitchDetector } from '../src/dsp/detector/pitchDetector';
import { createTuning } from '../src/music/tuning';
import { runCommand } from './lib/command';
import { readWavSamples } from './lib/wavInput';

runCommand(() => {
    const paths = process.argv.slice(2);
    if (paths.length === 0) throw new Error('Usage: npm run -s analyze -- A.wav [B.wav ...]');
    const tuning = createTuning();
    for (const path of paths) {
        const gradedFrames = gradeFrames(createPitchDetector().processSamples(readWavSamples(path)), tuning);
        const frames = Array.from(gradedFrames.freqHz, (_, index) => getPitchFrame(gradedFrames, index));
        console.log(JSON.stringify({ path, frames }));
    }
});
