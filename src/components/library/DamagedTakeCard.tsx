import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { SPACING } from '../../styles/layout';
import { AppIcon } from '../common/AppIcon';
import { Card } from '../common/Card';
import { RowLabel } from '../common/RowLabel';
import { TextButton } from '../common/TextButton';
import type { TakeActionProps } from './TakeMenu';

/** A take that is being recovered, or that could not be. */
export function DamagedTakeCard({ take, onDelete }: Omit<TakeActionProps, 'onRename'>): ReactElement {
    const { palette } = useAppTheme();
    if (take.status === 'RECORDING') {
        return (
            <Card style={styles.card}>
                <ActivityIndicator color={palette.textMuted} aria-hidden />
                <RowLabel label={take.name} description="Recovering…" />
            </Card>
        );
    }
    return (
        <Card style={styles.card}>
            <AppIcon name="alert-circle-outline" />
            <RowLabel label={take.name} description="This take could not be recovered" />
            <TextButton label="Delete" accessibilityLabel={`Delete ${take.name}`} onPress={() => onDelete(take)} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xs, paddingLeft: SPACING.lg },
});
