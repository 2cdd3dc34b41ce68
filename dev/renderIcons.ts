import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

const FULL_ICON_CSS = '#short-line { display: none }';
const MARK_CSS = '#background, #glow { display: none }';
/** Android shows only a centred circle of 66 dp in the 108 dp layer on every launcher. */
const SAFE_ZONE_CSS = `${MARK_CSS} svg { scale: 0.58 }`;

const OUTPUTS = [
    { path: 'assets/icon.png', sizePx: 1024, css: FULL_ICON_CSS },
    { path: 'assets/adaptive-icon.png', sizePx: 1024, css: SAFE_ZONE_CSS },
    { path: 'assets/monochrome-icon.png', sizePx: 1024, css: `${SAFE_ZONE_CSS} svg { filter: brightness(0) invert(1) }` },
    { path: 'assets/splash-icon.png', sizePx: 1024, css: MARK_CSS },
    { path: 'dev/favicon.png', sizePx: 96, css: `${FULL_ICON_CSS} svg { border-radius: 22% }` },
];

async function renderIcons(): Promise<void> {
    const svg = readFileSync('assets/icon.svg', 'utf8');
    const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
    for (const { path, sizePx, css } of OUTPUTS) {
        const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
        await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${svg}`);
        await page.screenshot({ path, omitBackground: true });
    }
    await browser.close();
}

void renderIcons();
