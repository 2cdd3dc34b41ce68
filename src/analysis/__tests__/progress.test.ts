import { computeDailyScores, filterByPeriod } from '../progress';

/** `localTime` has no time zone, so it is read in the zone of the test run. */
function createEntry(localTime, pureMs = 1000, flatMs = 0) {
    return { createdAt: new Date(localTime).toISOString(), gradeTotals: { flatMs, pureMs, sharpMs: 0 } };
}

it('starts a new day at local midnight', () => {
    const scores = computeDailyScores([
        createEntry('2027-01-09T00:10'),
        createEntry('2027-01-08T23:50'),
        createEntry('2027-01-08T00:10'),
    ]);

    expect(scores.map((score) => new Date(score.dayStartMs))).toEqual([new Date(2027, 0, 8), new Date(2027, 0, 9)]);
});

it('weights the takes of a day by time', () => {
    const [score] = computeDailyScores([createEntry('2027-01-09T10:00', 9000, 0), createEntry('2027-01-09T11:00', 0, 1000)]);

    expect(score.purePct).toBe(90);
});

it('counts today as one of the 7 days', () => {
    const entries = [createEntry('2027-01-03T00:00'), createEntry('2027-01-02T23:59')];

    expect(filterByPeriod(entries, 7, new Date('2027-01-09T15:00'))).toEqual([entries[0]]);
});

it('keeps every entry without a dayCount', () => {
    expect(filterByPeriod([createEntry('2020-01-01T12:00')], null, new Date('2027-01-09T15:00'))).toHaveLength(1);
});
