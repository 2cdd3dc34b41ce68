import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNoteFilter } from '../../analysis/noteFilter';
import { createStylesHook } from '../../hooks/app/useAppTheme';
import type { NoteHighlight } from '../../hooks/take/useNoteHighlight';
import type { SpellingSettings } from '../../music/noteNames';
import { RADIUS, SPACING } from '../../styles/layout';
import { ChartText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

export function HighlightStepper({ highlight, settings }: { highlight: NoteHighlight; settings: SpellingSettings }): ReactElement {
    const styles = useStyles();
    const { filter, segments, currentIndex, stepBy, clear } = highlight;
    const noteName = formatNoteFilter(filter, settings);
    const isEmpty = segments.length === 0;

    return (
        <View style={styles.stepper}>
            <View style={styles.background} />
            <IconButton
                icon="chevron-left"
                label={`Previous ${noteName}`}
                color="onPrimary"
                disabled={isEmpty}
                onPress={() => stepBy(-1)}
            />
            <ChartText variant="label" color="onPrimary" accessibilityLiveRegion="polite">
                {noteName} · {isEmpty ? 'none' : `${currentIndex + 1} of ${segments.length}`}
            </ChartText>
            <IconButton
                icon="chevron-right"
                label={`Next ${noteName}`}
                color="onPrimary"
                disabled={isEmpty}
                onPress={() => stepBy(1)}
            />
            <IconButton icon="close" label="Clear highlight" color="onPrimary" onPress={clear} />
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
