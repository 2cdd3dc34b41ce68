import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { ActionButton } from '../common/ActionButton';
import { MessageView } from '../common/MessageView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { AppThemeProvider } from './AppThemeProvider';

/** Replaces the root layout after a render error, so it brings its own theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
    return (
        <AppThemeProvider>
            <Screen header={<ScreenHeader title="Centline" />}>
                <MessageView
                    icon="alert-circle-outline"
                    title="Something went wrong"
                    message="Your takes and settings are still on this phone."
                >
                    <ActionButton label="Try again" onPress={retry} />
                </MessageView>
            </Screen>
        </AppThemeProvider>
    );
}
