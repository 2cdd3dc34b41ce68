import type { ReactElement } from 'react';
import { MessageView } from '../common/MessageView';
import { NO_PITCH_MESSAGE } from '../formatting/gradeTotals';

export function NoPitchMessage(): ReactElement {
    return (
        <MessageView
            icon="music-note-off"
            title={NO_PITCH_MESSAGE}
            message="Next time, play closer to the microphone or raise its sensitivity in Settings."
        />
    );
}
