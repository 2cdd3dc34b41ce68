import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler } from 'react-native';
import type { CaptureStatus } from '../../audio/audioCapture';
import { createAnalysisHref, navigateBack } from '../app/navigation';
import { useRuntime } from '../app/useRuntime';
import { useSettings } from '../app/useSettings';
import { useSnackbar } from '../app/useSnackbar';

export type RecordingState =
    | { phase: 'WAITING' }
    | { phase: 'LOW_STORAGE' }
    | { phase: 'FAILED' }
    | { phase: 'RECORDING'; takeName: string; startFrameIndex: number };

/** Records one take: it starts when the microphone runs, and opens Analysis when it stops. Leaving the screen saves it. */
export function useRecording(captureStatus: CaptureStatus): { recording: RecordingState; retryRecording: () => void } {
    const { capture, recorder } = useRuntime();
    const settings = useSettings();
    const showSnackbar = useSnackbar();
    const [recording, setRecording] = useState<RecordingState>({ phase: 'WAITING' });

    const startRecording = useEffectEvent(() =>
        recorder.startRecording(settings).then((result) => {
            const progress = recorder.getProgress();
            if (result !== 'STARTED') setRecording({ phase: result });
            else if (progress !== null) setRecording({ phase: 'RECORDING', ...progress });
        })
    );
    const canStart = captureStatus === 'RUNNING' && recording.phase === 'WAITING';
    useEffect(() => {
        if (canStart) startRecording();
    }, [canStart]);

    useEffect(() => {
        // Android may allow another prompt after a denial.
        if (capture.getStatus() === 'PERMISSION_DENIED') capture.requestAccess();
    }, [capture]);

    useEffect(() => {
        const unsubscribe = recorder.onFinish(({ take, reason }) => {
            if (take === null) {
                showSnackbar('Nothing was recorded, so no take was saved.');
                navigateBack();
            } else {
                router.replace(createAnalysisHref(take.id, { stopReason: reason }));
            }
        });
        const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
            const isRecording = recorder.getProgress() !== null;
            recorder.stopRecording();
            return isRecording;
        });
        return () => {
            unsubscribe();
            backSubscription.remove();
            recorder.stopRecording();
        };
    }, [recorder, showSnackbar]);

    return { recording, retryRecording: () => setRecording({ phase: 'WAITING' }) };
}
