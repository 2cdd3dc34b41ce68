import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { SPACING } from '../../styles/layout';
import { AppText } from './AppText';

export function LoadingView({ label }: { label: string }): ReactElement {
    const { palette } = useAppTheme();
    return (
        <View style={styles.container}>
            <ActivityIndicator size="large" color={palette.primary} aria-hidden />
            <AppText color="textMuted">{label}</AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg, padding: SPACING.lg },
});
