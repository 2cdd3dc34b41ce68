export const INSTRUMENT_FAMILIES = ['Woodwind', 'Saxophones', 'Brass', 'Strings'] as const;
export type InstrumentFamily = (typeof INSTRUMENT_FAMILIES)[number];

export interface Instrument {
    label: string;
    family: InstrumentFamily | null;
    /** Written pitch minus concert pitch. */
    transpositionSemitones: number;
    /** Upper limit of pitch detection. */
    maximumFrequencyHz: number;
}

const DEFAULT_MAXIMUM_HZ = 2000;
const EXTENDED_MAXIMUM_HZ = 4300;

function defineInstrument(
    label: string,
    family: InstrumentFamily | null,
    transpositionSemitones: number,
    maximumFrequencyHz: number = DEFAULT_MAXIMUM_HZ
): Instrument {
    return { label, family, transpositionSemitones, maximumFrequencyHz };
}

export const INSTRUMENTS = {
    CONCERT: defineInstrument('Concert pitch', null, 0),
    FLUTE: defineInstrument('Flute', 'Woodwind', 0, EXTENDED_MAXIMUM_HZ),
    PICCOLO: defineInstrument('Piccolo', 'Woodwind', -12, EXTENDED_MAXIMUM_HZ),
    OBOE: defineInstrument('Oboe', 'Woodwind', 0),
    COR_ANGLAIS: defineInstrument('Cor anglais', 'Woodwind', 7),
    CLARINET_B_FLAT: defineInstrument('Clarinet in B♭', 'Woodwind', 2),
    CLARINET_A: defineInstrument('Clarinet in A', 'Woodwind', 3),
    CLARINET_E_FLAT: defineInstrument('Clarinet in E♭', 'Woodwind', -3, EXTENDED_MAXIMUM_HZ),
    BASS_CLARINET: defineInstrument('Bass clarinet', 'Woodwind', 14),
    BASSOON: defineInstrument('Bassoon', 'Woodwind', 0),
    SOPRANO_SAXOPHONE: defineInstrument('Soprano saxophone', 'Saxophones', 2),
    ALTO_SAXOPHONE: defineInstrument('Alto saxophone', 'Saxophones', 9),
    TENOR_SAXOPHONE: defineInstrument('Tenor saxophone', 'Saxophones', 14),
    BARITONE_SAXOPHONE: defineInstrument('Baritone saxophone', 'Saxophones', 21),
    TRUMPET_B_FLAT: defineInstrument('Trumpet in B♭', 'Brass', 2),
    TRUMPET_C: defineInstrument('Trumpet in C', 'Brass', 0),
    HORN_F: defineInstrument('Horn in F', 'Brass', 7),
    TROMBONE: defineInstrument('Trombone', 'Brass', 0),
    EUPHONIUM: defineInstrument('Euphonium', 'Brass', 0),
    TUBA: defineInstrument('Tuba', 'Brass', 0),
    VIOLIN: defineInstrument('Violin', 'Strings', 0, EXTENDED_MAXIMUM_HZ),
    VIOLA: defineInstrument('Viola', 'Strings', 0),
    CELLO: defineInstrument('Cello', 'Strings', 0),
    DOUBLE_BASS: defineInstrument('Double bass', 'Strings', 12),
};

export type InstrumentId = keyof typeof INSTRUMENTS;
export const INSTRUMENT_IDS = Object.keys(INSTRUMENTS) as InstrumentId[];
