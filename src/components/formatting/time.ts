import dayjs from 'dayjs';
import type { Take } from '../../storage/take';

/** Returns "0:42", or "0:42.3" with one fraction digit. It truncates, as a running clock does. */
export function formatClock(timeMs: number, fractionDigits: number = 0): string {
    const wholeMs = Math.max(0, Math.round(timeMs));
    const minutes = Math.floor(wholeMs / 60_000);
    const seconds = String(Math.floor(wholeMs / 1000) % 60).padStart(2, '0');
    const milliseconds = String(wholeMs % 1000).padStart(3, '0');
    return fractionDigits === 0 ? `${minutes}:${seconds}` : `${minutes}:${seconds}.${milliseconds.slice(0, fractionDigits)}`;
}

/** Like `formatClock`, but a take under a second does not read as "0:00". */
export function formatTakeDuration(durationMs: number): string {
    return formatClock(durationMs, durationMs < 1000 ? 1 : 0);
}

/** Returns "6.8 s", or "124 s" where a fraction would not matter. */
export function formatSeconds(durationMs: number): string {
    const seconds = durationMs / 1000;
    return `${seconds.toFixed(seconds < 100 ? 1 : 0)} s`;
}

/** Returns "36.5 s", "4 min 12 s" or "1 h 12 min". */
export function formatPlayingTime(durationMs: number): string {
    const seconds = Math.round(durationMs / 1000);
    const minutes = Math.floor(seconds / 60);
    if (minutes === 0) return formatSeconds(durationMs);
    return minutes < 60 ? `${minutes} min ${seconds % 60} s` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Returns "Today", "Yesterday", "7 Jan" or, in another year, "7 Jan 2026". */
export function formatDay(date: string | number): string {
    const day = dayjs(date);
    const today = dayjs();
    if (day.isSame(today, 'day')) return 'Today';
    if (day.isSame(today.subtract(1, 'day'), 'day')) return 'Yesterday';
    return day.format(day.isSame(today, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** Returns "Today 09:14 · 0:40". */
export function formatTakeDetails({ createdAt, durationMs }: Take): string {
    return `${formatDay(createdAt)} ${dayjs(createdAt).format('HH:mm')} · ${formatTakeDuration(durationMs)}`;
}
