import type { MicrophonePermission, PermissionStatus } from '../../src/services/microphonePermission';

export interface FakeMicrophonePermission extends MicrophonePermission {
    setStatus(status: PermissionStatus): void;
    /** Sets the answer to the prompt. Without one, `UNDETERMINED` becomes `GRANTED` and `DENIED` stays. */
    setPromptResult(result: PermissionStatus): void;
}

export function createFakeMicrophonePermission(): FakeMicrophonePermission {
    let currentStatus: PermissionStatus = 'GRANTED';
    let promptResult: PermissionStatus | null = null;

    return {
        getStatus: async () => currentStatus,
        requestAccess: async () => {
            currentStatus = promptResult ?? (currentStatus === 'DENIED' ? 'DENIED' : 'GRANTED');
            return currentStatus;
        },
        openSystemSettings: async () => {},
        setStatus: (status) => {
            currentStatus = status;
        },
        setPromptResult: (result) => {
            promptResult = result;
        },
    };
}
