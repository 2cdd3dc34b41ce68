import { getRecordingPermissionsAsync, type PermissionResponse, requestRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';
import type { MicrophonePermission, PermissionStatus } from '../microphonePermission';

const STATUS_BY_EXPO_STATUS: Record<PermissionResponse['status'], PermissionStatus> = {
    undetermined: 'UNDETERMINED',
    granted: 'GRANTED',
    denied: 'DENIED',
};

/** Uses expo-audio, because react-native-audio-api reports a permanent denial on Android as undetermined. */
export function createDeviceMicrophonePermission(): MicrophonePermission {
    return {
        getStatus: async () => STATUS_BY_EXPO_STATUS[(await getRecordingPermissionsAsync()).status],
        requestAccess: async () => STATUS_BY_EXPO_STATUS[(await requestRecordingPermissionsAsync()).status],
        openSystemSettings: openSettings,
    };
}
