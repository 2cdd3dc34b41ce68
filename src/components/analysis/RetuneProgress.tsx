import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useSampledValue } from '../../hooks/graph/useSampledValue';
import type { Retune } from '../../hooks/take/useRetune';
import { RADIUS, SPACING } from '../../styles/layout';
import { MAXIMUM_FONT_SCALE } from '../../styles/textStyles';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { TextButton } from '../common/TextButton';

export function RetuneProgress({ retune, style }: { retune: Retune; style: StyleProp<ViewStyle> }): ReactElement {
    const progressPct = useSampledValue(retune.progressPct, 1, 0);
    return (
        <Card style={[style, styles.card]}>
            <View style={styles.row}>
                <AppText variant="subheading" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.bar}>
                    Retuning… {progressPct}%
                </AppText>
                <TextButton label="Cancel" onPress={retune.cancelRender} />
            </View>
            <View style={styles.bar}>
                <ProgressBar aria-label="Retuning" animatedValue={progressPct / 100} style={styles.bar} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { justifyContent: 'center', paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginRight: -SPACING.md },
    bar: { height: 6, borderRadius: RADIUS.sm },
});
