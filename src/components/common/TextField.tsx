import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/app/useAnnouncement';
import { useAppTheme } from '../../hooks/app/useAppTheme';
import { RADIUS, SPACING } from '../../styles/layout';
import { AppText } from './AppText';

interface TextFieldProps extends TextInputProps {
    label: string;
    /** Shown under the field while there is no `errorMessage`. */
    hint: string;
    errorMessage: string | null;
}

export function TextField({ label, hint, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
    const { palette, dark } = useAppTheme();
    useAnnouncement(errorMessage);
    return (
        <View style={styles.container}>
            <TextInput
                mode="outlined"
                label={label}
                aria-label={label}
                error={errorMessage !== null}
                returnKeyType="done"
                selectTextOnFocus
                keyboardAppearance={dark ? 'dark' : 'light'}
                outlineColor={palette.textMuted}
                outlineStyle={styles.outline}
                style={{ backgroundColor: palette.surface }}
                {...inputProps}
            />
            <AppText variant="caption" color={errorMessage === null ? 'textMuted' : 'error'}>
                {errorMessage ?? hint}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs }, outline: { borderRadius: RADIUS.md } });
