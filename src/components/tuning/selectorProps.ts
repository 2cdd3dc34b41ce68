import type { TuningSettings } from '../../music/tuning';

/** A selector edits either the global settings or one take's. Each change applies at once. */
export interface TuningEditorProps {
    settings: TuningSettings;
    onChange: (changes: Partial<TuningSettings>) => void;
}

export interface SelectorProps extends TuningEditorProps {
    onDismiss: () => void;
}
