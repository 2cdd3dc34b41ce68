import { SETTING_RANGES } from '../../../storage/settings';
import { describeDeviation, formatCents } from '../cents';
import { parseFrequencyInput } from '../numberInput';
import { formatBytes } from '../quantities';
import { formatClock, formatDay, formatPlayingTime, formatTakeDuration } from '../time';

describe('parseFrequencyInput', () => {
    it.each(['415.3', '415,3', '  415,3 ', '415.3 Hz', '415.27', '４１５．３', '٤١٥٫٣', '۴۱۵٫۳', '४१५.३', '415.3\u00A0'])(
        'reads "%s" as 415.3',
        (text) => {
            expect(parseFrequencyInput(text, SETTING_RANGES.aRefHz)).toBe(415.3);
        }
    );

    it.each(['', ' ', '500', '399.9', '-440', '4.4e2', '0x1B8', '440,1,2', 'A'])('rejects "%s"', (text) => {
        expect(parseFrequencyInput(text, SETTING_RANGES.aRefHz)).toBeNull();
    });
});

it.each([
    [13.69, '+13.7'],
    [-7.85001, '−7.9'],
    [-0.04, '0.0'],
])('formatCents writes %d as %s', (cents, expectedText) => {
    expect(formatCents(cents, 1)).toBe(expectedText);
});

it.each([
    [-7.85, '8 cents flat'],
    [1.2, '1 cent sharp'],
    [0.3, 'centred'],
])('describeDeviation says %d as "%s"', (cents, expectedText) => {
    expect(describeDeviation(cents)).toBe(expectedText);
});

it.each([
    [59_999, 0, '0:59'],
    [600_000, 0, '10:00'],
    [14_029, 2, '0:14.02'],
])('formatClock writes %d ms with %d fraction digits as %s', (timeMs, fractionDigits, expectedText) => {
    expect(formatClock(timeMs, fractionDigits)).toBe(expectedText);
});

it('formatTakeDuration shows the tenths of a take under a second', () => {
    expect(formatTakeDuration(300)).toBe('0:00.3');
});

it.each([
    [36_500, '36.5 s'],
    [252_000, '4 min 12 s'],
    [4_320_000, '1 h 12 min'],
])('formatPlayingTime writes %d ms as %s', (durationMs, expectedText) => {
    expect(formatPlayingTime(durationMs)).toBe(expectedText);
});

it.each([
    [440_000, '0.4 MB'],
    [52_920_044, '53 MB'],
    [1_240_000_000, '1.2 GB'],
])('formatBytes writes %d as %s', (byteCount, expectedText) => {
    expect(formatBytes(byteCount)).toBe(expectedText);
});

it.each([
    ['2027-01-09T00:01', 'Today'],
    ['2027-01-08T23:59', 'Yesterday'],
    ['2027-01-07T12:00', '7 Jan'],
    ['2026-12-11T12:00', '11 Dec 2026'],
])('formatDay writes %s as %s', (localTime, expectedText) => {
    jest.useFakeTimers({ now: new Date('2027-01-09T09:00') });

    expect(formatDay(new Date(localTime).toISOString())).toBe(expectedText);
});
