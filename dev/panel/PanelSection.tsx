import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PANEL_COLORS } from './panelColors';

export function PanelSection({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
    return (
        <View style={styles.section}>
            <Text style={styles.title}>{title}</Text>
            <View style={styles.buttons}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    section: { flexGrow: 1, flexBasis: 280, gap: 6 },
    title: { fontSize: 11, fontWeight: '600', letterSpacing: 0.6, textTransform: 'uppercase', color: PANEL_COLORS.textMuted },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
