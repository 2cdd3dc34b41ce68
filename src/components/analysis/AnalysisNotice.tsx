import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { StopReason } from '../../audio/takeRecorder';
import type { AnalysisParams } from '../../hooks/app/navigation';
import type { Transport } from '../../hooks/take/useTransport';
import type { Take } from '../../storage/take';
import { NoticeBanner } from '../common/NoticeBanner';

const STOP_MESSAGES: Record<StopReason, string | null> = {
    USER: null,
    SILENCE: 'Recording stopped after silence.',
    TIME_LIMIT: 'Recording stopped at the 10-minute limit.',
    LOW_STORAGE: 'Recording stopped because the phone is almost full.',
    WRITE_FAILED: 'Recording stopped because the phone could not store more.',
    INTERRUPTION: 'Recording stopped for a call or another app.',
    BACKGROUND: 'Recording stopped when you left Centline.',
    INPUT_CHANGED: 'Recording stopped because the microphone changed.',
    INPUT_LOST: 'Recording stopped because the microphone was lost.',
};

interface AnalysisNoticeProps {
    take: Take;
    transport: Transport;
    onResetTuning: () => void;
}

/** The most recent thing to say about the take. Dismissing one notice reveals the next. */
export function AnalysisNotice({ take, transport: { retune }, onResetTuning }: AnalysisNoticeProps): ReactElement | null {
    const { stopReason } = useLocalSearchParams<AnalysisParams>();
    const stopMessage = stopReason && STOP_MESSAGES[stopReason];

    if (retune.status === 'FAILED') {
        return (
            <NoticeBanner
                icon="alert-circle-outline"
                message="Retune unavailable for this take"
                action={{ label: 'OK', onPress: retune.cancelRender }}
            />
        );
    }
    if (take.tuningOverride !== null) {
        const action = { label: 'Reset', accessibilityLabel: 'Reset to the recorded tuning', onPress: onResetTuning };
        return <NoticeBanner icon="tune-variant" message="Re-graded with a different tuning" action={action} />;
    }
    if (stopMessage) {
        const action = { label: 'OK', onPress: () => router.setParams({ stopReason: undefined }) };
        return <NoticeBanner icon="information-outline" message={`${stopMessage} Your take is saved.`} action={action} />;
    }
    return null;
}
