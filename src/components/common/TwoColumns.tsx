import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIDE_COLUMN_WIDTH, SPACING } from '../../styles/layout';

export function TwoColumns({ sideColumn, children }: PropsWithChildren<{ sideColumn: ReactNode }>): ReactElement {
    return (
        <View style={styles.row}>
            <View style={styles.side}>{sideColumn}</View>
            <View style={styles.main}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', gap: SPACING.lg, padding: SPACING.lg },
    side: { width: SIDE_COLUMN_WIDTH, gap: SPACING.sm },
    main: { flex: 1, gap: SPACING.xs },
});
