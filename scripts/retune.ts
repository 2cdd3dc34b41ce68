import { writeFileSync } from 'node:fs';
import { runCommand } from './lib/command';
import { retuneSamples } from './lib/retuneSamples';
import { readWavSamples } from './lib/wavInput';

runCommand(async () => {
    const paths = process.argv.slice(2);
    if (paths.length !== 2) throw new Error('Usage: npm run -s retune -- IN.wav OUT.wav');
    const [inputPath, outputPath] = paths;
    writeFileSync(outputPath, await retuneSamples(readWavSamples(inputPath)));
});
