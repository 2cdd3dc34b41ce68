export type PermissionStatus = 'UNDETERMINED' | 'GRANTED' | 'DENIED';

export interface MicrophonePermission {
    /** Shows no prompt. */
    getStatus(): Promise<PermissionStatus>;
    /** Shows the system prompt if the system still allows one. */
    requestAccess(): Promise<PermissionStatus>;
    openSystemSettings(): Promise<void>;
}
