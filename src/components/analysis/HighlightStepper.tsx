import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNoteFilter } from '../../analysis/noteFilter';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import type { NoteHighlight } from '../../hooks/take/useNoteHighlight';
import type { SpellingSettings } from '../../music/noteNames';
import { RADIUS, SPACING } from '../../styles/layout';
import { CompactText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

export function HighlightStepper({ highlight, settings }: { highlight: NoteHighlight; settings: SpellingSettings }): ReactElement {
    const styles = useStyles();
    const { filter, segments, currentIndex, stepSegment, clearHighlight } = highlight;
    const noteName = formatNoteFilter(filter, settings);
    const isEmpty = segments.length === 0;
    const label = isEmpty ? `${noteName} · none` : `${noteName} · ${currentIndex + 1} of ${segments.length}`;
    useAnnouncement(label, null);

    return (
        <View style={styles.stepper}>
            <View style={styles.background} />
            <IconButton
                icon="chevron-left"
                label={`Previous ${noteName}`}
                color="onPrimary"
                disabled={isEmpty}
                onPress={() => stepSegment(-1)}
            />
            <CompactText variant="label" color="onPrimary">
                {label}
            </CompactText>
            <IconButton
                icon="chevron-right"
                label={`Next ${noteName}`}
                color="onPrimary"
                disabled={isEmpty}
                onPress={() => stepSegment(1)}
            />
            <IconButton icon="close" label="Clear highlight" color="onPrimary" onPress={clearHighlight} />
        </View>
    );
}

const useStyles = createStylesHook((palette) => ({
    stepper: { flexDirection: 'row', alignItems: 'center', marginTop: -SPACING.xs },
    background: {
        position: 'absolute',
        left: 0,
        right: 0,
        top: 6,
        bottom: 6,
        borderRadius: RADIUS.pill,
        backgroundColor: palette.primary,
    },
}));
