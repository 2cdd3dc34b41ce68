import { createSampleRateConverter } from '../sampleRateConverter';

/** Converts 0.1 s of a ramp whose values are the input sample indexes. */
function convertRamp(bufferLength: number) {
    const convertSamples = createSampleRateConverter(48000, 44100);
    const input = new Float32Array(4800).map((_, index) => index + 1);
    const output = [];
    for (let offset = 0; offset < input.length; offset += bufferLength) {
        output.push(...convertSamples(input.subarray(offset, offset + bufferLength)));
    }
    return output;
}

describe.each([1, 160, 1024])('with buffers of %i samples', (bufferLength) => {
    it('keeps the duration', () => {
        expect(convertRamp(bufferLength)).toHaveLength(4410);
    });

    it('reads the input at evenly spaced positions across buffer boundaries', () => {
        const errors = convertRamp(bufferLength).map((value, index) => Math.abs(value - (index * 48000) / 44100));

        expect(Math.max(...errors)).toBeLessThan(0.001);
    });
});
