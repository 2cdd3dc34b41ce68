import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../hooks/app/useRuntime';
import { useSettings } from '../../hooks/app/useSettings';
import { useCapture } from '../../hooks/live/useCapture';
import { useRecording } from '../../hooks/live/useRecording';
import { SPACING } from '../../styles/layout';
import { ActionButton } from '../common/ActionButton';
import { AppText } from '../common/AppText';
import { LoadingView } from '../common/LoadingView';
import { MessageView } from '../common/MessageView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { describeTuning } from '../formatting/tuningLabels';
import { LiveGraph } from '../tuner/LiveGraph';
import { LiveLayout } from '../tuner/LiveLayout';
import { isCaptureBlocked, MicrophoneNotice } from '../tuner/MicrophoneNotice';
import { AutoStopCountdown } from './AutoStopCountdown';
import { RecordingHeader } from './RecordingHeader';

export function RecordScreen(): ReactElement {
    const { recorder } = useRuntime();
    const settings = useSettings();
    const captureStatus = useCapture();
    const { recording, retryRecording } = useRecording(captureStatus);

    if (recording.phase === 'RECORDING') {
        return (
            <Screen header={<RecordingHeader takeName={recording.takeName} startFrameIndex={recording.startFrameIndex} />}>
                <LiveLayout
                    tuningRow={
                        <AppText variant="caption" color="textMuted" style={styles.tuning}>
                            {describeTuning(settings)}
                        </AppText>
                    }
                    graph={
                        <LiveGraph takeStartIndex={recording.startFrameIndex}>
                            <AutoStopCountdown />
                        </LiveGraph>
                    }
                    button={<ActionButton label="Stop" icon="stop" variant="record" onPress={() => recorder.stopRecording()} />}
                />
            </Screen>
        );
    }

    function renderNotice(): ReactElement {
        if (isCaptureBlocked(captureStatus)) return <MicrophoneNotice status={captureStatus} />;
        if (recording.phase === 'LOW_STORAGE') {
            return (
                <MessageView
                    icon="database-alert-outline"
                    title="Not enough space to record"
                    message="Centline needs 50 MB free. Delete some takes and try again."
                >
                    <ActionButton label="Open Library" onPress={() => router.dismissTo('/library')} />
                </MessageView>
            );
        }
        if (recording.phase === 'FAILED') {
            return (
                <MessageView
                    icon="alert-circle-outline"
                    title="Recording could not start"
                    message="The take could not be created on this phone."
                >
                    <ActionButton label="Try again" onPress={retryRecording} />
                </MessageView>
            );
        }
        return <LoadingView label="Starting…" />;
    }

    return <Screen header={<ScreenHeader title="Record" hasBackButton />}>{renderNotice()}</Screen>;
}

const styles = StyleSheet.create({ tuning: { paddingVertical: SPACING.xs } });
