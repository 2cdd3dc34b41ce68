import type { ReactElement } from 'react';
import type { CaptureStatus } from '../../audio/audioCapture';
import { useRuntime } from '../../hooks/app/useRuntime';
import { ActionButton } from '../common/ActionButton';
import { type MessageContent, MessageView } from '../common/MessageView';

type BlockedStatus = Exclude<CaptureStatus, 'IDLE' | 'STARTING' | 'RUNNING'>;

const NOTICES: Record<BlockedStatus, MessageContent> = {
    NEEDS_PERMISSION: {
        icon: 'microphone',
        title: 'Let Centline hear you play',
        message:
            'The tuner listens through the microphone. Nothing is saved until you press Record, and Centline sends nothing anywhere.',
    },
    PERMISSION_DENIED: {
        icon: 'microphone-off',
        title: 'Microphone access is off',
        message: 'Centline needs the microphone to hear your instrument. Your recordings stay on this phone.',
    },
    NO_DEVICE: {
        icon: 'microphone-question',
        title: 'No microphone available',
        message: 'Connect a headset or an external microphone. Centline starts listening as soon as it finds one.',
    },
    INTERRUPTED: {
        icon: 'phone-in-talk',
        title: 'The microphone is in use',
        message: 'A call or another app has it. Centline listens again when it is free.',
    },
    FAILED: {
        icon: 'microphone-off',
        title: 'The microphone is not responding',
        message: 'Another app may be using it. Close that app and try again.',
    },
};

export function isCaptureBlocked(status: CaptureStatus): status is BlockedStatus {
    return status in NOTICES;
}

export function MicrophoneNotice({ status }: { status: BlockedStatus }): ReactElement {
    const { capture, services } = useRuntime();
    const retry = { label: 'Try again', onPress: () => capture.restart() };
    const actions = {
        NEEDS_PERMISSION: { label: 'Continue', onPress: () => capture.requestAccess() },
        PERMISSION_DENIED: { label: 'Open settings', onPress: () => services.microphonePermission.openSystemSettings() },
        NO_DEVICE: retry,
        INTERRUPTED: retry,
        FAILED: retry,
    };
    return (
        <MessageView {...NOTICES[status]}>
            <ActionButton {...actions[status]} />
        </MessageView>
    );
}
