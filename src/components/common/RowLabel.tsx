import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

/** The text of a list row. It takes the width that the row's other parts leave. */
export function RowLabel({ label, description }: { label: string; description?: string }): ReactElement {
    return (
        <View style={styles.container}>
            <AppText>{label}</AppText>
            {description !== undefined && (
                <AppText variant="caption" color="textMuted">
                    {description}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({ container: { flex: 1, paddingVertical: 6 } });
