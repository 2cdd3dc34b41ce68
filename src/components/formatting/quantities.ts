/** Returns "1 take" or "7 takes". */
export function formatCount(count: number, noun: string): string {
    return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "0.4 MB", "58 MB" or "1.2 GB", in the decimal units of the system's storage settings. */
export function formatBytes(byteCount: number): string {
    const megabytes = byteCount / 1e6;
    if (megabytes >= 1000) return `${(megabytes / 1000).toFixed(1)} GB`;
    return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
}
