import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { encodeWav } from '../../../src/storage/wav';
import { readWavSamples } from '../wavInput';

const SAMPLE_RATE_OFFSET = 24;
const directory = mkdtempSync(join(tmpdir(), 'centline-test-'));
const path = join(directory, 'input.wav');

afterAll(() => rmSync(directory, { recursive: true }));

it('reads the samples of a WAV file', () => {
    writeFileSync(path, encodeWav(Float32Array.of(0, 0.25, -0.25)));

    expect(Array.from(readWavSamples(path))).toEqual([0, 0.25, -0.25]);
});

it('names the file and the mismatch for another sample rate', () => {
    const bytes = Buffer.from(encodeWav(new Float32Array(8)));
    bytes.writeUInt32LE(48000, SAMPLE_RATE_OFFSET);
    writeFileSync(path, bytes);

    expect(() => readWavSamples(path)).toThrow(/input\.wav: .*44100, received 48000/);
});
