import { convertSamplesToMs } from '../../src/dsp/frames';
import type { Signal } from '../synthesis/signals';

export type CloseInput = () => void;

/** Delivers samples in real time until it is closed. Rejects if the input cannot be opened. */
export type OpenInput = (onSamples: (samples: Float32Array) => void) => Promise<CloseInput>;

const POLL_INTERVAL_MS = 10;
/** After a longer pause, such as a breakpoint, the signal continues without delivering the whole backlog. */
const MAXIMUM_BACKLOG_MS = 2000;

/** Paces `signal` by the clock, so that late timers do not slow it down. */
export function streamSignal(signal: Signal, onSamples: (samples: Float32Array) => void): CloseInput {
    let nextBlockTimeMs = performance.now();
    const timer = setInterval(() => {
        const nowMs = performance.now();
        nextBlockTimeMs = Math.max(nextBlockTimeMs, nowMs - MAXIMUM_BACKLOG_MS);
        while (nextBlockTimeMs <= nowMs) {
            const { done, value: block } = signal.next();
            if (done) {
                return;
            }
            nextBlockTimeMs += convertSamplesToMs(block.length);
            onSamples(block);
        }
    }, POLL_INTERVAL_MS);

    return () => {
        clearInterval(timer);
        signal.return();
    };
}
