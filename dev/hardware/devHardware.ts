import { createEmitter, type Unsubscribe } from '../../src/services/emitter';
import type { Services } from '../../src/services/services';
import type { DevPlatform } from '../devPlatform';
import { BYTES_PER_MEGABYTE, SOURCE_IDS, type SourceId } from '../options/devOptions';
import type { OpenInput } from './audioInput';
import { createDevMicrophone, type InputDevice } from './devMicrophone';
import { createInterruptiblePlayer } from './interruptiblePlayer';
import { createSynthesizedInputs, getInitialPermission, SOURCE_LABELS } from './sources';

const LOW_FREE_BYTES = BYTES_PER_MEGABYTE;

interface HardwareState {
    sourceId: SourceId;
    isCallActive: boolean;
    isStorageLow: boolean;
    isMicrophoneLost: boolean;
    /** Tells the developer what the app cannot, such as why the input did not open. */
    notice: string | null;
}

/** The stand-ins, and the controls that the panel has over them. */
export interface DevHardware {
    services: Omit<Services, 'keyValueStorage'>;
    sourceIds: SourceId[];
    getState: () => HardwareState;
    onStateChange: (listener: () => void) => Unsubscribe;
    selectSource(sourceId: SourceId): Promise<void>;
    setCallActive(isCallActive: boolean): void;
    setStorageLow(isStorageLow: boolean): void;
    setMicrophoneLost(isMicrophoneLost: boolean): void;
    changeInput(): void;
    showNotice(notice: string): void;
}

const rejectDuringCall: OpenInput = () => Promise.reject(new Error('A call holds the microphone'));

export function createDevHardware(platform: DevPlatform): DevHardware {
    const { options, fileStorage } = platform;
    const inputs = { ...createSynthesizedInputs(options.frequencyHz), ...platform.inputs };
    const microphone = createDevMicrophone(getDevice, showError);
    const player = createInterruptiblePlayer(platform.audioPlayer);
    const stateChanges = createEmitter();
    const reservedBytes =
        options.freeMegabytes === undefined ? 0 : fileStorage.getFreeBytes() - options.freeMegabytes * BYTES_PER_MEGABYTE;
    let state: HardwareState = {
        sourceId: options.source,
        isCallActive: false,
        isStorageLow: false,
        isMicrophoneLost: false,
        notice: null,
    };
    let permission = getInitialPermission(options.source);

    function updateState(changes: Partial<HardwareState>): void {
        state = { ...state, notice: null, ...changes };
        stateChanges.emit();
    }

    function showError(error: unknown): void {
        updateState({ notice: String(error) });
    }

    function getFreeBytes(): number {
        return state.isStorageLow ? LOW_FREE_BYTES : Math.max(0, fileStorage.getFreeBytes() - reservedBytes);
    }

    function getDevice(): InputDevice | null {
        const open = inputs[state.sourceId];
        if (!open || state.isMicrophoneLost) {
            return null;
        }
        return { name: SOURCE_LABELS[state.sourceId], open: state.isCallActive ? rejectDuringCall : open };
    }

    return {
        services: {
            audioSource: microphone,
            audioPlayer: player,
            fileStorage: { ...fileStorage, getFreeBytes },
            microphonePermission: {
                getStatus: async () => permission,
                requestAccess: async () => {
                    if (permission === 'UNDETERMINED') {
                        permission = 'GRANTED';
                    }
                    return permission;
                },
                openSystemSettings: async () => updateState({ notice: 'System settings requested. Pick a source to allow.' }),
            },
        },
        sourceIds: SOURCE_IDS.filter((sourceId) => sourceId in inputs),
        getState: () => state,
        onStateChange: stateChanges.subscribe,
        selectSource: async (sourceId) => {
            if (await platform.prepareSource(sourceId).catch(showError)) {
                permission = getInitialPermission(sourceId);
                updateState({ sourceId });
                microphone.emitInterruption('INPUT_CHANGED');
            }
        },
        setCallActive: (isCallActive) => {
            updateState({ isCallActive });
            player.setInterrupted(isCallActive);
            microphone.emitInterruption(isCallActive ? 'BEGAN' : 'ENDED');
        },
        setStorageLow: (isStorageLow) => updateState({ isStorageLow }),
        setMicrophoneLost: (isMicrophoneLost) => {
            updateState({ isMicrophoneLost });
            if (isMicrophoneLost) {
                microphone.emitInterruption('STREAM_FAILED');
            }
            microphone.emitInterruption('INPUT_CHANGED');
        },
        changeInput: () => microphone.emitInterruption('INPUT_CHANGED'),
        showNotice: (notice) => updateState({ notice }),
    };
}
