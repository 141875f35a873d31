import { setAudioModeAsync, useAudioPlayer, type AudioStatus } from 'expo-audio';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { PlayerProps } from './usePlayback';

const PROGRESS_INTERVAL_MS = 250;

/** Owns a native audio player for as long as it is mounted. */
export function AudioPlayer({
  ref,
  url,
  startPositionSec,
  isPlaying,
  onLoad,
  onProgress,
  onEnd,
  onError,
}: PlayerProps): null {
  const player = useAudioPlayer(url, { updateInterval: PROGRESS_INTERVAL_MS });

  useImperativeHandle(ref, () => ({ seek: (positionSec) => void player.seekTo(positionSec) }));

  const handleStatus = useEffectEvent((status: AudioStatus) => {
    if (status.error) return onError();
    if (status.didJustFinish) return onEnd();
    if (status.duration > 0) onLoad(status.duration);
    if (status.playing) onProgress(status.currentTime);
  });

  useEffect(() => {
    // By default iOS would play the audio on top of another app's music.
    void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'doNotMix' });
    if (startPositionSec > 0) void player.seekTo(startPositionSec);
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      handleStatus(status),
    );
    return () => subscription.remove();
  }, [player, startPositionSec]);

  useEffect(() => {
    if (isPlaying) player.play();
    else player.pause();
  }, [player, isPlaying]);

  return null;
}
