import { INSTRUMENT_IDS, INSTRUMENTS } from '../instruments';
import { formatKeyName, formatNoteName, formatPitchClass } from '../noteNames';

const BLACK_KEYS = [1, 3, 6, 8, 10];
const C_MAJOR = { tonic: 0, scale: 'MAJOR', instrument: 'CONCERT' };

const WRITTEN_MIDDLE_C = {
    CONCERT: 'C4',
    FLUTE: 'C4',
    PICCOLO: 'C3',
    OBOE: 'C4',
    COR_ANGLAIS: 'G4',
    CLARINET_B_FLAT: 'D4',
    CLARINET_A: 'E♭4',
    CLARINET_E_FLAT: 'A3',
    BASS_CLARINET: 'D5',
    BASSOON: 'C4',
    SOPRANO_SAXOPHONE: 'D4',
    ALTO_SAXOPHONE: 'A4',
    TENOR_SAXOPHONE: 'D5',
    BARITONE_SAXOPHONE: 'A5',
    TRUMPET_B_FLAT: 'D4',
    TRUMPET_C: 'C4',
    HORN_F: 'G4',
    TROMBONE: 'C4',
    EUPHONIUM: 'C4',
    TUBA: 'C4',
    VIOLIN: 'C4',
    VIOLA: 'C4',
    CELLO: 'C4',
    DOUBLE_BASS: 'C5',
};

it.each([
    ['C major', {}, 'C♯ E♭ F♯ G♯ B♭'],
    ['G minor', { tonic: 7, scale: 'MINOR' }, 'D♭ E♭ F♯ A♭ B♭'],
    ['B major', { tonic: 11 }, 'C♯ D♯ F♯ G♯ A♯'],
])('spells the black keys in %s', (_key, changes, expectedNames) => {
    expect(BLACK_KEYS.map((pitchClass) => formatPitchClass(pitchClass, { ...C_MAJOR, ...changes })).join(' ')).toBe(expectedNames);
});

it.each([
    ['MAJOR', 'D♭ E♭ G♭ A♭ B♭'],
    ['MINOR', 'C♯ E♭ F♯ G♯ B♭'],
])('names the %s keys on black tonics', (scale, expectedNames) => {
    expect(BLACK_KEYS.map((tonic) => formatKeyName({ ...C_MAJOR, tonic, scale })).join(' ')).toBe(expectedNames);
});

it('spells for the written key and not the concert key', () => {
    // Concert C major is D major on a B♭ clarinet, where concert C♯ is D♯ and not E♭.
    expect(formatPitchClass(1, { ...C_MAJOR, instrument: 'CLARINET_B_FLAT' })).toBe('D♯');
});

it.each(INSTRUMENT_IDS)('writes concert middle C for %s', (instrument) => {
    expect(formatNoteName(60, { ...C_MAJOR, instrument })).toBe(WRITTEN_MIDDLE_C[instrument]);
});

it('extends detection to 4300 Hz for the four high instruments', () => {
    const highInstruments = INSTRUMENT_IDS.filter((instrument) => INSTRUMENTS[instrument].maximumFrequencyHz === 4300);

    expect(highInstruments).toEqual(['FLUTE', 'PICCOLO', 'CLARINET_E_FLAT', 'VIOLIN']);
});
