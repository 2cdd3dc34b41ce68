import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSampledValue } from '../../hooks/graph/useSampledValue';
import type { Transport } from '../../hooks/take/useTransport';
import { SPACING } from '../../styles/layout';
import { ActionButton } from '../common/ActionButton';
import { CompactText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { NoticeBanner } from '../common/NoticeBanner';
import { formatClock, formatTakeDuration } from '../formatting/time';
import { RetuneProgress } from './RetuneProgress';

const CLOCK_RESOLUTION_MS = 100;

function PlaybackClock({ positionMs, durationMs }: { positionMs: SharedValue<number>; durationMs: number }): ReactElement {
    const sampledMs = useSampledValue(positionMs, CLOCK_RESOLUTION_MS, 0);
    return (
        <View style={styles.clock}>
            <CompactText testID="playback-clock" variant="numberLarge" color="text" style={styles.position}>
                {formatClock(sampledMs, 1)}
            </CompactText>
            <CompactText variant="number">/ {formatTakeDuration(durationMs)}</CompactText>
        </View>
    );
}

function PlayButton({ label, isPlaying, onPress }: { label: string; isPlaying: boolean; onPress: () => void }): ReactElement {
    return (
        <ActionButton
            label={label}
            aria-label={isPlaying ? `Pause ${label}` : label}
            icon={isPlaying ? 'pause' : 'play'}
            variant={isPlaying ? 'primary' : 'tonal'}
            onPress={onPress}
            style={styles.playButton}
        />
    );
}

/** `children` sit beside the clock. */
export function TransportControls({
    transport,
    durationMs,
    children,
}: PropsWithChildren<{ transport: Transport; durationMs: number }>): ReactElement {
    const { player, retune, hasAudio, isLooping } = transport;
    if (retune.status === 'RENDERING') return <RetuneProgress retune={retune} style={styles.controls} />;

    return (
        <View style={styles.controls}>
            <View style={styles.clockRow}>
                <PlaybackClock positionMs={player.positionMs} durationMs={durationMs} />
                {children}
                <IconButton icon="skip-previous" label="Back to start" disabled={!hasAudio} onPress={transport.seekToStart} />
                <IconButton
                    role="switch"
                    icon="repeat"
                    label="Loop the range in view"
                    aria-checked={isLooping}
                    color={isLooping ? 'onPrimary' : 'textMuted'}
                    backgroundColor={isLooping ? 'primary' : undefined}
                    disabled={!hasAudio}
                    onPress={transport.toggleLoop}
                />
            </View>
            {hasAudio ? (
                <View style={styles.buttonRow}>
                    <PlayButton label="Playback" isPlaying={transport.isPlayingOriginal} onPress={transport.toggleOriginal} />
                    <PlayButton label="Retune" isPlaying={transport.isPlayingRetuned} onPress={transport.toggleRetuned} />
                </View>
            ) : (
                <NoticeBanner icon="volume-off" message="The audio file of this take is missing, so it cannot be played." />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { minHeight: 104, gap: SPACING.xs },
    clockRow: { flexDirection: 'row', alignItems: 'center', marginRight: -6 },
    clock: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        columnGap: SPACING.sm,
        paddingLeft: SPACING.xs,
    },
    position: { fontSize: 20, lineHeight: 26 },
    buttonRow: { flexDirection: 'row', gap: SPACING.md },
    playButton: { flex: 1, paddingHorizontal: SPACING.sm },
});
