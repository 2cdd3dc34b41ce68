/** Returns a function that converts consecutive buffers of one stream by linear interpolation, without drift. */
export function createSampleRateConverter(inputRateHz: number, outputRateHz: number): (input: Float32Array) => Float32Array {
    if (inputRateHz === outputRateHz) return (input) => input;
    let previousSample = 0;
    /** The next read position after `previousSample`, in units of 1 / `outputRateHz` samples, so that it is an integer. */
    let position = 0;

    return (input) => {
        const endPosition = input.length * outputRateHz;
        const output = new Float32Array(Math.max(0, Math.ceil((endPosition - position) / inputRateHz)));
        for (let outputIndex = 0; outputIndex < output.length; outputIndex++) {
            const remainder = position % outputRateHz;
            const inputIndex = (position - remainder) / outputRateHz;
            const earlierSample = inputIndex === 0 ? previousSample : input[inputIndex - 1];
            output[outputIndex] = earlierSample + ((input[inputIndex] - earlierSample) * remainder) / outputRateHz;
            position += inputRateHz;
        }
        position -= endPosition;
        previousSample = input[input.length - 1] ?? previousSample;
        return output;
    };
}
