const TICK_INTERVAL_MS = 500;

export interface Watchdog {
    start(): void;
    /** Restarts the countdown. Touches no timer, so it is cheap enough for every buffer. */
    reset(): void;
    stop(): void;
}

/**
 * Calls `onTimeout` once after about `timeoutMs` without a `reset`. It counts timer ticks and not clock time: while the
 * JavaScript thread is blocked or suspended, at most one tick becomes due, so a stall does not cause a timeout.
 */
export function createWatchdog(timeoutMs: number, onTimeout: () => void): Watchdog {
    let timer: ReturnType<typeof setInterval> | undefined;
    let tickCount = 0;

    function resetTimer(): void {
        tickCount = 0;
    }

    function stopTimer(): void {
        clearInterval(timer);
    }

    function countTick(): void {
        tickCount++;
        if (tickCount * TICK_INTERVAL_MS >= timeoutMs) {
            stopTimer();
            onTimeout();
        }
    }

    function startTimer(): void {
        stopTimer();
        resetTimer();
        timer = setInterval(countTick, TICK_INTERVAL_MS);
    }

    return { start: startTimer, reset: resetTimer, stop: stopTimer };
}
