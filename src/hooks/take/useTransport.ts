import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { GradedFrames } from '../../analysis/gradedFrames';
import type { Take } from '../../storage/take';
import { useRuntime } from '../app/useRuntime';
import { getStartMs, setViewport, type TimeViewport } from '../graph/timeViewport';
import { type Player, usePlayer } from './usePlayer';
import { type Retune, useRetune } from './useRetune';

export interface Transport {
    player: Player;
    retune: Retune;
    hasAudio: boolean;
    isPlayingOriginal: boolean;
    isPlayingRetuned: boolean;
    isLooping: boolean;
    toggleOriginal: () => void;
    toggleRetuned: () => void;
    toggleLoop: () => void;
    /** Goes to the start of the loop, or else of the take. */
    seekToStart: () => void;
}

/** The Playback and Retune buttons share one playhead, so either continues where the other was. */
export function useTransport(take: Take, frames: GradedFrames, viewport: TimeViewport): Transport {
    const { services, takeRepository, retuner } = useRuntime();
    const [isLooping, setIsLooping] = useState(false);
    const player = usePlayer(take.durationMs, isLooping ? viewport : null);
    const retune = useRetune(take, frames);
    const hasAudio = useMemo(() => takeRepository.hasAudio(take), [takeRepository, take]);
    const originalUri = useMemo(() => services.fileStorage.documents.getFileUri(take.audioUri), [services, take.audioUri]);
    const isPlayingOriginal = player.playingUri === originalUri;
    const isPlayingRetuned = player.playingUri !== null && !isPlayingOriginal;

    const pauseOutdatedRetune = useEffectEvent(() => {
        if (isPlayingRetuned) player.pause();
    });
    useEffect(() => pauseOutdatedRetune(), [frames]);

    function toggleRetuned(): void {
        if (isPlayingRetuned) return player.pause();
        const retunedUri = retuner.findRetunedUri(take);
        if (retunedUri !== null) return player.play(retunedUri);
        player.pause();
        retune.startRender(player.play);
    }

    function seekToStart(): void {
        const startMs = isLooping ? Math.max(0, getStartMs(viewport)) : 0;
        player.seek(startMs);
        setViewport(viewport, viewport.spanMs.get(), startMs, 0);
    }

    return {
        player,
        retune,
        hasAudio,
        isPlayingOriginal,
        isPlayingRetuned,
        isLooping,
        toggleOriginal: () => (isPlayingOriginal ? player.pause() : player.play(originalUri)),
        toggleRetuned,
        toggleLoop: () => setIsLooping(!isLooping),
        seekToStart,
    };
}
