import { TEMPERAMENTS } from '../temperaments';

const EXPECTED_OFFSETS_CENTS = {
    EQUAL: [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
    JUST: [0, 11.731, 3.91, 15.641, -13.686, -1.955, -9.776, 1.955, 13.686, -15.641, 17.596, -11.731],
    PYTHAGOREAN: [0, -9.775, 3.91, -5.865, 7.82, -1.955, 11.73, 1.955, -7.82, 5.865, -3.91, 9.775],
    MEANTONE_QC: [0, -23.951, -6.843, 10.265, -13.686, 3.422, -20.529, -3.422, -27.373, -10.265, 6.843, -17.108],
    WERCKMEISTER3: [0, -9.775, -7.82, -5.865, -9.775, -1.955, -11.73, -3.91, -7.82, -11.73, -3.91, -7.82],
    KIRNBERGER3: [0, -9.775, -6.843, -5.865, -13.686, -1.955, -9.776, -3.422, -7.82, -10.265, -3.91, -11.731],
};

it.each(Object.entries(EXPECTED_OFFSETS_CENTS))('derives the published offsets of %s', (temperamentId, expectedOffsets) => {
    expect(TEMPERAMENTS[temperamentId].offsetsCents).toEqual(expectedOffsets.map((offset) => expect.closeTo(offset, 2)));
});
