import { validateTakeName } from '../takeName';

describe('validateTakeName', () => {
    it('trims surrounding white space', () => {
        expect(validateTakeName(' \u00A0Scale warmup\u3000\n')).toEqual({ name: 'Scale warmup' });
    });

    it.each(['Étude  n° 3', '音階の練習', 'تمرين', '../B♭/"long" tones', '007'])('keeps %s as typed', (name) => {
        expect(validateTakeName(name)).toEqual({ name });
    });

    it.each(['', '   ', '\u200B \u200F'])('rejects the blank name %j', (name) => {
        expect(validateTakeName(name)).toEqual({ errorMessage: 'Enter a name for this take.' });
    });

    it('accepts 60 code points of two UTF-16 units each', () => {
        expect(validateTakeName(` ${'🎺'.repeat(60)} `)).toEqual({ name: '🎺'.repeat(60) });
    });

    it('rejects 61 code points', () => {
        expect(validateTakeName('a'.repeat(61))).toEqual({ errorMessage: 'That name is too long. Use 60 characters or fewer.' });
    });
});
