import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { countFrames } from '../../src/dsp/frames';
import { readWavSamples } from '../lib/wavInput';
import { alignReferenceTrack } from './referenceTrack';

const manifestSchema = z.array(z.object({ path: z.string(), reference_path: z.string() })).min(1);

export interface Recording {
    samples: Float32Array;
    /** The expected pitch of each frame; `UNVOICED_HZ` where the frame is not scored. */
    referenceHz: Float32Array;
}

/** Reads the WAV files and reference tracks that `directory`/manifest.json lists. */
export function readCorpus(directory: string): Recording[] {
    const manifestPath = join(directory, 'manifest.json');
    const manifest = manifestSchema.safeParse(JSON.parse(readFileSync(manifestPath, 'utf8')));
    if (!manifest.success) throw new Error(`${manifestPath}: ${z.prettifyError(manifest.error)}`);
    return manifest.data.map((entry) => {
        const samples = readWavSamples(join(directory, entry.path));
        const csv = readFileSync(join(directory, entry.reference_path), 'utf8');
        return { samples, referenceHz: alignReferenceTrack(csv, countFrames(samples.length)) };
    });
}
