import { computePurePct, type GradeTotals, sumGradeTotals } from './gradeTotals';

export interface DatedTotals {
    /** ISO 8601. */
    createdAt: string;
    gradeTotals: GradeTotals;
}

export interface DailyScore {
    /** Local midnight, in milliseconds since the epoch. */
    dayStartMs: number;
    purePct: number;
}

/** Returns the local midnight that starts the day `dayOffset` days after `date`. */
export function getDayStartMs(date: Date, dayOffset: number = 0): number {
    return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

/** Keeps the entries of the last `dayCount` local days, today included. A null `dayCount` keeps all. */
export function filterByPeriod<Entry extends DatedTotals>(entries: readonly Entry[], dayCount: number | null, now: Date): Entry[] {
    const periodStartMs = dayCount === null ? -Infinity : getDayStartMs(now, 1 - dayCount);
    return entries.filter((entry) => Date.parse(entry.createdAt) >= periodStartMs);
}

/** Returns the time-weighted pure percentage of each local day that has an entry, oldest first. */
export function computeDailyScores(entries: readonly DatedTotals[]): DailyScore[] {
    const totalsByDay = new Map<number, GradeTotals[]>();
    for (const { createdAt, gradeTotals } of entries) {
        const dayStartMs = getDayStartMs(new Date(createdAt));
        const dayTotals = totalsByDay.get(dayStartMs) ?? [];
        dayTotals.push(gradeTotals);
        totalsByDay.set(dayStartMs, dayTotals);
    }
    return [...totalsByDay]
        .map(([dayStartMs, dayTotals]) => ({ dayStartMs, purePct: computePurePct(sumGradeTotals(dayTotals)) }))
        .sort((first, second) => first.dayStartMs - second.dayStartMs);
}
