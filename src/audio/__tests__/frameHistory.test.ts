import { createFrameHistory } from '../frameHistory';

const TEN_MINUTE_FRAME_COUNT = 51_680;

/** Appends frames whose `freqHz` is their index and whose `rmsDb` is its negative. */
function appendFrames(history, frameCount: number) {
    const startIndex = history.getEndIndex();
    const freqHz = new Float32Array(frameCount).map((_, offset) => startIndex + offset);
    history.append({ freqHz, rmsDb: freqHz.map((value) => -value) });
}

/** Returns the history after one hour, and its length after each append. */
function appendOneHour() {
    const history = createFrameHistory();
    const lengths = [];
    while (history.getEndIndex() < 6 * TEN_MINUTE_FRAME_COUNT) {
        appendFrames(history, 80);
        lengths.push(history.getEndIndex() - history.getStartIndex());
    }
    return { history, lengths };
}

it('reads a range that spans two appends', () => {
    const history = createFrameHistory();
    appendFrames(history, 2);
    appendFrames(history, 2);

    expect(history.readFrames(1, 3)).toEqual({ freqHz: Float32Array.of(1, 2), rmsDb: Float32Array.of(-1, -2) });
});

it('holds under 12 minutes throughout an hour of Standby', () => {
    expect(Math.max(...appendOneHour().lengths)).toBeLessThan(1.2 * TEN_MINUTE_FRAME_COUNT);
});

it('always holds the last 10 minutes', () => {
    const { lengths } = appendOneHour();

    expect(Math.min(...lengths.slice(lengths.length / 6))).toBeGreaterThanOrEqual(TEN_MINUTE_FRAME_COUNT);
});

it('keeps the index of each frame after it drops older ones', () => {
    const { history } = appendOneHour();

    const { freqHz } = history.readFrames(history.getStartIndex(), history.getEndIndex());

    expect([freqHz[0], freqHz.at(-1)]).toEqual([history.getStartIndex(), history.getEndIndex() - 1]);
});

it('does not change a returned view when it drops frames', () => {
    const history = createFrameHistory();
    appendFrames(history, 3);
    const { freqHz } = history.readFrames(0, 3);

    appendFrames(history, 2 * TEN_MINUTE_FRAME_COUNT);
    appendFrames(history, 2 * TEN_MINUTE_FRAME_COUNT);

    expect([...freqHz]).toEqual([0, 1, 2]);
});
