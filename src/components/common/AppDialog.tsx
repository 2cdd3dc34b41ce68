import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { DialogFrame, type DialogProps } from './DialogFrame';

/**
 * Open while mounted. A portal passes props on one render late, which would reset a text field's cursor on each key, so a
 * dialog with a text field keeps its state inside a `Portal` of its own, around a `DialogFrame`.
 */
export function AppDialog(props: DialogProps): ReactElement {
    return (
        <Portal>
            <DialogFrame {...props} />
        </Portal>
    );
}
