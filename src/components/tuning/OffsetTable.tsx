import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import { formatPitchClass } from '../../music/noteNames';
import { PITCH_CLASSES } from '../../music/pitch';
import { getOffsetCents, type TuningSettings } from '../../music/tuning';
import { RADIUS, SPACING } from '../../styles/layout';
import { CompactText } from '../common/AppText';
import { formatCents } from '../formatting/cents';

const CAPTION = 'Cents from equal temperament';

/** The twelve offsets of the chosen temperament, from the tonic upwards. */
export function OffsetTable({ settings }: { settings: TuningSettings }): ReactElement {
    const styles = useStyles();
    const cells = PITCH_CLASSES.map((degree) => ({
        name: formatPitchClass(settings.tonic + degree, settings),
        offset: formatCents(getOffsetCents(settings.tonic + degree, settings), 1),
    }));
    const summary = cells.map(({ name, offset }) => `${name} ${offset}`).join(', ');

    return (
        <View accessible role="img" aria-label={`${CAPTION}: ${summary}`} style={styles.table}>
            <CompactText variant="small" style={styles.caption}>
                {CAPTION}
            </CompactText>
            {cells.map(({ name, offset }) => (
                <View key={name} style={styles.cell}>
                    <CompactText variant="captionBold" color="text">
                        {name}
                    </CompactText>
                    <CompactText>{offset}</CompactText>
                </View>
            ))}
        </View>
    );
}

const useStyles = createStylesHook((palette) => ({
    table: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        rowGap: SPACING.xs,
        marginBottom: SPACING.xs,
        paddingVertical: SPACING.sm,
        borderRadius: RADIUS.md,
        backgroundColor: palette.background,
    },
    caption: { width: '100%', textAlign: 'center' },
    cell: { width: '16.66%', alignItems: 'center' },
}));
