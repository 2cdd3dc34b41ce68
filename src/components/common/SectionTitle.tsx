import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../styles/layout';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }): ReactElement {
    return (
        <AppText role="heading" variant="overline" color="textMuted" style={styles.title}>
            {title}
        </AppText>
    );
}

const styles = StyleSheet.create({ title: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.sm } });
