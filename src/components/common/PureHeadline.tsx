import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/layout';
import { MAXIMUM_FONT_SCALE } from '../../styles/textStyles';
import { AppText } from './AppText';

/** A large percentage with its label, and a detail at the end of the line. */
export function PureHeadline({ purePct, label, detail }: { purePct: number; label: string; detail: string }): ReactElement {
    return (
        <View accessible style={styles.row}>
            <AppText testID="pure-headline" variant="display" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.bar}>
                {purePct}%
            </AppText>
            <AppText color="textMuted" style={styles.label}>
                {label}
            </AppText>
            <AppText variant="caption" color="textMuted">
                {detail}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
    label: { flexGrow: 1 },
});
