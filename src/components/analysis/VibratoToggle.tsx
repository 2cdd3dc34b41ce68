import type { ReactElement } from 'react';
import { Pill } from '../common/Pill';
import { Touchable } from '../common/Touchable';
import type { TuningEditorProps } from '../tuning/selectorProps';

export function VibratoToggle({ settings: { allowVibrato }, onChange }: TuningEditorProps): ReactElement {
    return (
        <Touchable
            role="switch"
            aria-label="Allow vibrato"
            aria-checked={allowVibrato}
            onPress={() => onChange({ allowVibrato: !allowVibrato })}
        >
            {allowVibrato ? (
                <Pill label="Vibrato" icon="check" color="onPrimary" backgroundColor="primary" />
            ) : (
                <Pill label="Vibrato" icon="sine-wave" color="textMuted" />
            )}
        </Touchable>
    );
}
