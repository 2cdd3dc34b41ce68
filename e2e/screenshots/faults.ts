import type { Page } from '@playwright/test';
import { getTakeKey } from '../../src/storage/takeRecords';

/** A long job yields with a zero timeout. Dropping those while the page's text matches `textPattern` halts the job there. */
export async function stallJobs(page: Page, textPattern: RegExp): Promise<void> {
    await page.addInitScript((patternSource) => {
        window.setTimeout = new Proxy(window.setTimeout, {
            apply: (setTimeout, _receiver, [callback, delayMs]) => {
                const isStalled = delayMs === 0 && new RegExp(patternSource).test(document.body.textContent);
                return isStalled ? 0 : setTimeout(callback, delayMs);
            },
        });
    }, textPattern.source);
}

/** Leaves the take's record as a crash does, so that the next launch recovers it. */
export async function markTakeUnfinished(page: Page, takeId: string): Promise<void> {
    await page.addInitScript((key) => {
        localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), status: 'RECORDING' });
    }, getTakeKey(takeId));
}

/** Formatting 440 Hz throws, so the tuner fails while it renders. */
export async function injectRenderError(page: Page): Promise<void> {
    await page.addInitScript(() => {
        Reflect.set(
            Number.prototype,
            'toFixed',
            new Proxy(Number.prototype.toFixed, {
                apply: (toFixed, value, [fractionDigits]) => {
                    if (value === 440) throw new Error('Injected render error');
                    return toFixed.call(value, fractionDigits);
                },
            })
        );
    });
}
