import { hasDevParameters, parseDevOptions } from '../devOptions';

function parseQuery(query: string) {
    return parseDevOptions(new URLSearchParams(query));
}

describe('parseDevOptions', () => {
    it('defaults to the synthesised scale and a visible panel', () => {
        expect(parseQuery('')).toEqual({ source: 'scale', frequencyHz: 440, panel: 'visible', samples: [] });
    });

    it('reads every parameter', () => {
        expect(parseQuery('source=tone&frequencyHz=329.63&freeMegabytes=0&panel=hidden&samples=basic,edge')).toEqual({
            source: 'tone',
            frequencyHz: 329.63,
            freeMegabytes: 0,
            panel: 'hidden',
            samples: ['basic', 'edge'],
        });
    });

    it.each([
        ['source=Tone', 'source=tone'],
        ['frequencyHz=415,3', 'frequencyHz=415.3'],
        ['samples=basic, edge', 'samples=basic,edge'],
    ])('reads %s as %s', (typedQuery, cleanQuery) => {
        expect(parseQuery(typedQuery)).toEqual(parseQuery(cleanQuery));
    });

    it.each([
        ['panel=off', 'panel must be one of visible, hidden; received "off"'],
        ['frequencyHz=high', 'frequencyHz must be a number from 20 to 20000; received "high"'],
        ['freeMegabytes=-1', 'freeMegabytes must be a number from 0 to 1000000; received "-1"'],
        ['freeMegabytes=', 'freeMegabytes must be a number from 0 to 1000000; received ""'],
        ['samples=basic,all', 'samples must be one of basic, edge, long, month, damaged; received "basic,all"'],
    ])('names the invalid parameter in %s', (query, expectedMessage) => {
        expect(() => parseQuery(query)).toThrow(expectedMessage);
    });
});

describe('hasDevParameters', () => {
    it("ignores a route's own parameters", () => {
        expect(hasDevParameters(new URLSearchParams('note=64'))).toBe(false);
    });
});
