import { type ReactElement, useState } from 'react';
import { Portal } from 'react-native-paper';
import { useAppDispatch } from '../../state/hooks';
import { renameTake } from '../../state/takes/takeThunks';
import type { Take } from '../../storage/take';
import { countNameCharacters, MAXIMUM_NAME_LENGTH, validateTakeName } from '../../storage/takeName';
import { DialogFrame } from '../common/DialogFrame';
import { TextField } from '../common/TextField';

interface RenameDialogProps {
    take: Take;
    onDismiss: () => void;
}

function RenameForm({ take, onDismiss }: RenameDialogProps): ReactElement {
    const dispatch = useAppDispatch();
    const [text, setText] = useState(take.name);
    const [saveError, setSaveError] = useState<string | null>(null);
    const validation = validateTakeName(text);

    function saveName(): void {
        if ('errorMessage' in validation) return;
        dispatch(renameTake({ id: take.id, name: validation.name }))
            .unwrap()
            .then(onDismiss, () => setSaveError('The name could not be saved. Try again.'));
    }

    return (
        <DialogFrame
            title="Rename take"
            dismissLabel="Cancel"
            onDismiss={onDismiss}
            action={{ label: 'Save', onPress: saveName }}
            hasUnsavedInput={text !== take.name}
        >
            <TextField
                label="Name"
                hint={`${countNameCharacters(text)} of ${MAXIMUM_NAME_LENGTH} characters`}
                errorMessage={'errorMessage' in validation ? validation.errorMessage : saveError}
                autoFocus
                submitBehavior="submit"
                value={text}
                onChangeText={setText}
                onSubmitEditing={saveName}
            />
        </DialogFrame>
    );
}

export function RenameDialog(props: RenameDialogProps): ReactElement {
    return (
        <Portal>
            <RenameForm {...props} />
        </Portal>
    );
}
