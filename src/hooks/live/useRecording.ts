import { router, useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import type { CaptureStatus } from '../../audio/audioCapture';
import { createAnalysisHref, navigateBack } from '../app/navigation';
import { useRuntime } from '../app/useRuntime';
import { useSettings } from '../app/useSettings';
import { useSnackbar } from '../app/useSnackbar';

type RecordingState =
    { phase: 'WAITING' | 'LOW_STORAGE' | 'FAILED' } | { phase: 'RECORDING'; takeName: string; startFrameIndex: number };

/** Opens Analysis when the recording stops, and stops the recording when the screen is left in any way. */
function useRecordingEnd(): void {
    const { recorder } = useRuntime();
    const showSnackbar = useSnackbar();
    const hasEndedOnBlur = useRef(false);

    useFocusEffect(
        useCallback(() => {
            // A link can cover this screen. On return from it, the take is already saved.
            if (hasEndedOnBlur.current) return navigateBack();

            /** Returns false if nothing was being recorded. */
            function stopRecording(): boolean {
                const isRecording = recorder.getProgress() !== null;
                recorder.stopRecording();
                return isRecording;
            }

            const backSubscription = BackHandler.addEventListener('hardwareBackPress', stopRecording);
            const unsubscribe = recorder.onFinish(({ take, reason }) => {
                if (take !== null) return router.replace(createAnalysisHref(take.id, { stopReason: reason }));
                showSnackbar('Nothing was recorded, so no take was saved.');
                navigateBack();
            });
            return () => {
                unsubscribe();
                backSubscription.remove();
                hasEndedOnBlur.current = stopRecording();
            };
        }, [recorder, showSnackbar])
    );
}

/** Records one take, from the moment that the microphone runs. */
export function useRecording(captureStatus: CaptureStatus): { recording: RecordingState; retryRecording: () => void } {
    const { capture, recorder } = useRuntime();
    const settings = useSettings();
    const isFocused = useIsFocused();
    const [recording, setRecording] = useState<RecordingState>({ phase: 'WAITING' });
    useRecordingEnd();

    const startRecording = useEffectEvent(() =>
        recorder.startRecording(settings).then((result) => {
            const progress = recorder.getProgress();
            if (result !== 'STARTED') setRecording({ phase: result });
            else if (progress !== null) setRecording({ phase: 'RECORDING', ...progress });
        })
    );
    const canStart = isFocused && captureStatus === 'RUNNING' && recording.phase === 'WAITING';
    useEffect(() => {
        if (canStart) void startRecording();
    }, [canStart]);

    useEffect(() => {
        // Android may allow another prompt after a denial.
        if (capture.getStatus() === 'PERMISSION_DENIED') void capture.requestAccess();
    }, [capture]);

    return { recording, retryRecording: () => setRecording({ phase: 'WAITING' }) };
}
