import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { cancelAnimation, type SharedValue, useSharedValue } from 'react-native-reanimated';
import type { PlaybackEvent } from '../../services/audioPlayer';
import { useRuntime } from '../app/useRuntime';
import { useSnackbar } from '../app/useSnackbar';
import { useWakeLock } from '../app/useWakeLock';
import { animateLinearly } from '../graph/linearTiming';
import { getStartMs, type TimeViewport } from '../graph/timeViewport';

export interface Player {
    positionMs: SharedValue<number>;
    /** Null while paused. */
    playingUri: string | null;
    /** Plays from the playhead, or from the start if the playhead is at the end. */
    play: (uri: string) => void;
    pause: () => void;
    seek: (positionMs: number) => void;
}

/** The playhead moves towards where the audio will be this much later, which outlasts the gap between two reports. */
const EXTRAPOLATION_MS = 250;

/** A reported position may lie this far from the one that was asked for. */
const POSITION_TOLERANCE_MS = 50;

/** Plays files of `durationMs` while the screen is focused, repeating the range of `loopViewport` if there is one. */
export function usePlayer(durationMs: number, loopViewport: TimeViewport | null): Player {
    const { audioPlayer } = useRuntime().services;
    const showSnackbar = useSnackbar();
    const positionMs = useSharedValue(0);
    const [playingUri, setPlayingUri] = useState<string | null>(null);
    // Until a `play` call resolves, the player's reports describe the previous position.
    const pendingPlayCount = useRef(0);
    useWakeLock(playingUri !== null);

    const stopPlayhead = useCallback(() => {
        cancelAnimation(positionMs);
        setPlayingUri(null);
    }, [positionMs]);

    function reportFailure(): void {
        stopPlayhead();
        showSnackbar('This take could not be played. Try again.');
    }

    function playFrom(uri: string, startMs: number): void {
        positionMs.set(startMs);
        setPlayingUri(uri);
        pendingPlayCount.current++;
        audioPlayer
            .play(uri, startMs)
            .catch(reportFailure)
            .finally(() => pendingPlayCount.current--);
    }

    const handleEvent = useEffectEvent((event: PlaybackEvent) => {
        if (playingUri === null) return;
        if (event.type === 'FAILED') return reportFailure();
        if (event.type === 'INTERRUPTED') return stopPlayhead();
        if (pendingPlayCount.current > 0) return;

        const reportedMs = event.type === 'POSITION' ? event.positionMs : Infinity;
        if (
            loopViewport &&
            (reportedMs >= loopViewport.endMs.get() || reportedMs < getStartMs(loopViewport) - POSITION_TOLERANCE_MS)
        ) {
            playFrom(playingUri, Math.max(0, getStartMs(loopViewport)));
        } else if (event.type === 'POSITION') {
            const aheadMs = Math.min(EXTRAPOLATION_MS, durationMs - reportedMs);
            positionMs.set(animateLinearly(reportedMs + aheadMs, Math.max(0, aheadMs)));
        } else {
            stopPlayhead();
            positionMs.set(durationMs);
        }
    });
    useEffect(() => audioPlayer.onEvent((event) => handleEvent(event)), [audioPlayer]);

    useFocusEffect(
        useCallback(() => {
            function releasePlayer(): void {
                stopPlayhead();
                audioPlayer.release();
            }
            const subscription = AppState.addEventListener('change', (appState) => {
                if (appState === 'background') releasePlayer();
            });
            return () => {
                subscription.remove();
                releasePlayer();
            };
        }, [audioPlayer, stopPlayhead])
    );

    return {
        positionMs,
        playingUri,
        play: (uri) => playFrom(uri, positionMs.get() < durationMs - POSITION_TOLERANCE_MS ? positionMs.get() : 0),
        pause: () => {
            stopPlayhead();
            audioPlayer.pause();
        },
        seek: (targetMs) => (playingUri === null ? positionMs.set(targetMs) : playFrom(playingUri, targetMs)),
    };
}
