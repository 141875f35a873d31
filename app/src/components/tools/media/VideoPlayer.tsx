import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Video, { ViewType, type VideoRef } from 'react-native-video';
import type { PlayerProps } from './usePlayback';

/** Owns a native video player, which fills its parent, for as long as it is mounted. */
export function VideoPlayer({
  ref,
  url,
  startPositionSec,
  isPlaying,
  onLoad,
  onProgress,
  onPause,
  onEnd,
  onError,
}: PlayerProps): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  useImperativeHandle(ref, () => ({ seek: (positionSec) => videoRef.current?.seek(positionSec) }));
  return (
    <Video
      ref={videoRef}
      source={{ uri: url, startPosition: Math.round(startPositionSec * 1_000) }}
      paused={!isPlaying}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      // Android's default surface ignores rounded corners and screen transitions.
      viewType={ViewType.TEXTURE}
      onLoad={({ duration }) => onLoad(duration)}
      onProgress={({ currentTime }) => onProgress(currentTime)}
      onAudioBecomingNoisy={onPause}
      onEnd={onEnd}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
