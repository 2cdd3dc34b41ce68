import { THEME_IDS } from '../../storage/settings';
import { THEME_TOKENS } from '../palettes';

const TEXT_TOKENS = ['text', 'textMuted', 'primary', 'flat', 'pure', 'sharp', 'error'];
const FILL_TOKENS = ['flatFill', 'pureFill', 'sharpFill'];

const TEXT_TOKENS_BY_BACKGROUND = {
    background: TEXT_TOKENS,
    surface: TEXT_TOKENS,
    surfaceVariant: ['text', 'textMuted', 'primary'],
    pureContainer: ['pure'],
    header: ['onHeader'],
    primary: ['onPrimary'],
    record: ['onRecord'],
};

/** Relative luminance, as WCAG 2.2 defines it. */
function computeLuminance(color) {
    const [red, green, blue] = [1, 3, 5]
        .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
        .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...colors) {
    const luminances = colors.map(computeLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairsBelow(minimumContrast, palette, tokensByBackground) {
    return Object.entries(tokensByBackground).flatMap(([background, tokens]) =>
        tokens
            .filter((token) => computeContrast(palette[token], palette[background]) < minimumContrast)
            .map((token) => `${token} on ${background}`)
    );
}

describe.each(THEME_IDS)('%s', (themeId) => {
    const { palette } = THEME_TOKENS[themeId];

    it('has a contrast of 4.5 for text', () => {
        expect(listPairsBelow(4.5, palette, TEXT_TOKENS_BY_BACKGROUND)).toEqual([]);
    });

    it('has a contrast of 3 for traces, bars and the needle', () => {
        expect(listPairsBelow(3, palette, { background: FILL_TOKENS, surface: FILL_TOKENS })).toEqual([]);
    });
});
