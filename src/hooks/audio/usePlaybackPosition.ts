import { useCallback, useEffect } from 'react';
import { type FrameInfo, type SharedValue, useFrameCallback, useSharedValue } from 'react-native-reanimated';

import { useServices } from '../../context/ServicesContext';
import { advancePosition, suppressJitter } from '../../domain/metronome/playbackPosition';
import type { AudioOwner } from '../../services/audioPlayer';
import { useAudioStatus } from './useAudioStatus';

const POLL_INTERVAL_MS = 250;

/**
 * Returns the player's position in milliseconds while `owner` holds it, and 0 otherwise. The position is polled and
 * then interpolated on the UI thread, so it follows seeks and loops without a React render.
 */
export function usePlaybackPosition(owner: AudioOwner): SharedValue<number> {
  const { audioPlayer } = useServices();
  const { track, isPlaying, durationMs } = useAudioStatus(owner);
  const isLooping = track?.isLooping ?? false;
  const estimatedMs = useSharedValue(0);
  const positionMs = useSharedValue(0);

  const advanceFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const extent = { durationMs, isLooping };
      // The first frame after the background reports the whole absence, which the polls have already covered.
      const elapsedMs = Math.min(timeSincePreviousFrame ?? 0, POLL_INTERVAL_MS);
      estimatedMs.set(advancePosition(estimatedMs.get(), elapsedMs, extent));
      positionMs.set(suppressJitter(positionMs.get(), estimatedMs.get(), extent));
    },
    [durationMs, isLooping, estimatedMs, positionMs],
  );
  const frameCallback = useFrameCallback(advanceFrame, false);

  useEffect(() => {
    function readPosition(): void {
      const status = audioPlayer.getStatus();
      const isOwner = status.track?.owner === owner;
      const playerPositionMs = isOwner ? audioPlayer.getPositionMs() : 0;
      estimatedMs.set(playerPositionMs);
      if (!isOwner || !status.isPlaying) positionMs.set(playerPositionMs);
    }

    frameCallback.setActive(isPlaying);
    readPosition();
    const unsubscribe = audioPlayer.subscribe(readPosition);
    const timer = isPlaying ? setInterval(readPosition, POLL_INTERVAL_MS) : undefined;
    return () => {
      unsubscribe();
      clearInterval(timer);
    };
  }, [audioPlayer, owner, isPlaying, frameCallback, estimatedMs, positionMs]);

  return positionMs;
}
