import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { NoteBin } from '../../analysis/histogram';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { useSettings } from '../../hooks/app/useSettings';
import { useWindowClass } from '../../hooks/app/useWindowClass';
import { gradeCents } from '../../music/grades';
import { INSTRUMENTS } from '../../music/instruments';
import { formatNoteName } from '../../music/noteNames';
import { RADIUS, SPACING } from '../../styles/layout';
import { CompactText } from '../common/AppText';
import { Touchable } from '../common/Touchable';
import { describeDeviation, formatCents } from '../formatting/cents';

/** The rows of semitones that hold the ascending `bins`, with written C always in the first column. */
export function TendencyGrid({ bins, onSelect }: { bins: NoteBin[]; onSelect: (noteIndex: number) => void }): ReactElement {
    const styles = useStyles();
    const settings = useSettings();
    const columnCount = useWindowClass().isNarrow ? 4 : 6;
    const { transpositionSemitones } = INSTRUMENTS[settings.instrument];
    const rowStartIndexes = new Set(bins.map(({ noteIndex }) => noteIndex - ((noteIndex + transpositionSemitones) % columnCount)));

    function renderCell(noteIndex: number): ReactElement {
        const name = formatNoteName(noteIndex, settings);
        const bin = bins.find((candidate) => candidate.noteIndex === noteIndex);
        if (bin === undefined) {
            return (
                <View key={noteIndex} aria-hidden style={[styles.cell, styles.unplayed]}>
                    <CompactText variant="small">{name}</CompactText>
                </View>
            );
        }
        const grade = gradeCents(bin.meanCents, settings.pureToleranceCents);
        const textColor = grade === 'PURE' ? 'pure' : 'surface';
        return (
            <Touchable
                key={noteIndex}
                aria-label={`${name}, ${describeDeviation(bin.meanCents)} on average`}
                onPress={() => onSelect(noteIndex)}
                style={[styles.cell, styles[grade]]}
            >
                <CompactText variant="small" color={textColor}>
                    {name}
                </CompactText>
                <CompactText variant="numberBold" color={textColor}>
                    {formatCents(bin.meanCents)}
                </CompactText>
            </Touchable>
        );
    }

    return (
        <View style={styles.grid}>
            {[...rowStartIndexes].map((startIndex) => (
                <View key={startIndex} style={styles.row}>
                    {Array.from({ length: columnCount }, (_cell, columnIndex) => renderCell(startIndex + columnIndex))}
                </View>
            ))}
        </View>
    );
}

const useStyles = createStylesHook((palette) => ({
    grid: { gap: SPACING.xs, padding: SPACING.md },
    row: { flexDirection: 'row', gap: SPACING.xs },
    cell: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: RADIUS.md },
    unplayed: { borderStyle: 'dashed', borderColor: palette.outline },
    FLAT: { borderColor: palette.flat, backgroundColor: palette.flat },
    PURE: { borderColor: palette.pureContainer, backgroundColor: palette.pureContainer },
    SHARP: { borderColor: palette.sharp, backgroundColor: palette.sharp },
}));
