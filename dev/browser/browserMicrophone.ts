import { SAMPLE_RATE_HZ } from '../../src/dsp/frames';
import type { CloseInput } from '../hardware/audioInput';
import { BLOCK_SIZE } from '../synthesis/signals';

const PROCESSOR_NAME = 'block-collector';

/** Runs on the audio thread, and joins its 128-sample render quanta into blocks. */
const PROCESSOR_SOURCE = `
registerProcessor('${PROCESSOR_NAME}', class extends AudioWorkletProcessor {
    block = new Float32Array(${BLOCK_SIZE});
    sampleCount = 0;

    process([[samples]]) {
        if (samples) {
            this.block.set(samples, this.sampleCount);
            this.sampleCount += samples.length;
        }
        if (this.sampleCount === this.block.length) {
            this.port.postMessage(this.block);
            this.sampleCount = 0;
        }
        return true;
    }
});`;

export async function openBrowserMicrophone(onSamples: (samples: Float32Array) => void): Promise<CloseInput> {
    // Voice processing treats a sustained note as noise.
    const stream = await navigator.mediaDevices.getUserMedia({
        audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
    });
    const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    const moduleUrl = URL.createObjectURL(new Blob([PROCESSOR_SOURCE], { type: 'text/javascript' }));
    await context.audioWorklet.addModule(moduleUrl);
    URL.revokeObjectURL(moduleUrl);

    const collector = new AudioWorkletNode(context, PROCESSOR_NAME, {
        numberOfOutputs: 0,
        channelCount: 1,
        channelCountMode: 'explicit',
    });
    collector.port.onmessage = (event: MessageEvent<Float32Array>) => onSamples(event.data);
    context.createMediaStreamSource(stream).connect(collector);

    return () => {
        collector.port.onmessage = null;
        stream.getTracks().forEach((track) => track.stop());
        void context.close();
    };
}
