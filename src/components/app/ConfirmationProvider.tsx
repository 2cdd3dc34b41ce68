import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { type Confirmation, ConfirmationContext } from '../../hooks/app/useConfirmation';
import { AppDialog } from '../common/AppDialog';
import { AppText } from '../common/AppText';

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
    const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

    function confirmAction(): void {
        setConfirmation(null);
        confirmation?.onConfirm();
    }

    return (
        <ConfirmationContext value={setConfirmation}>
            {children}
            {confirmation && (
                <AppDialog
                    title={confirmation.title}
                    dismissLabel="Cancel"
                    onDismiss={() => setConfirmation(null)}
                    action={{ label: confirmation.actionLabel, color: 'error', onPress: confirmAction }}
                >
                    <AppText color="textMuted">{confirmation.message}</AppText>
                </AppDialog>
            )}
        </ConfirmationContext>
    );
}
