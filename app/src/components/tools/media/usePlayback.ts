import type { MediaAsset } from '@keel/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useId, useRef, useState, type RefObject } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { fetchFileUrl, invalidateFileLink, type StoredFile } from '../../../api/fileLinks';
import { showErrorToast, showToast } from '../../toastStore';

export interface PlayerHandle {
  seek(positionSec: number): void;
}

export interface PlayerProps {
  ref: RefObject<PlayerHandle | null>;
  url: string;
  startPositionSec: number;
  isPlaying: boolean;
  onLoad: (durationSec: number) => void;
  onProgress: (positionSec: number) => void;
  onPause: () => void;
  onEnd: () => void;
  onError: () => void;
}

export interface Playback {
  isPlaying: boolean;
  isLoading: boolean;
  positionSec: number;
  durationSec: number;
  /** Props of the native player; null while this card must not have one. */
  playerProps: PlayerProps | null;
  play(): void;
  pause(): void;
  seek(positionSec: number): void;
}

/** The one card that has a native player. */
const usePlaybackStore = create(() => ({ ownerId: null as string | null, isPlaying: false }));

function pausePlayer(ownerId: string): void {
  if (usePlaybackStore.getState().ownerId === ownerId)
    usePlaybackStore.setState({ isPlaying: false });
}

function releasePlayer(ownerId: string): void {
  if (usePlaybackStore.getState().ownerId !== ownerId) return;
  usePlaybackStore.setState({ ownerId: null, isPlaying: false });
}

/** The state of one card's player. Key the card by `asset.id` in a list that recycles rows. */
export function usePlayback(asset: MediaAsset): Playback {
  const file: StoredFile = { type: 'media', id: asset.id };
  const cardId = useId();
  const isOwner = usePlaybackStore(({ ownerId }) => ownerId === cardId);
  const isPlaying = usePlaybackStore((state) => state.ownerId === cardId && state.isPlaying);
  const playerRef = useRef<PlayerHandle>(null);
  const [positionSec, setPositionSec] = useState(0);
  const [loadedDurationSec, setLoadedDurationSec] = useState<number>();
  const [hasRenewedLink, setHasRenewedLink] = useState(false);
  const [source, setSource] = useState<Pick<PlayerProps, 'url' | 'startPositionSec'> | null>(null);

  useFocusEffect(useCallback(() => () => releasePlayer(cardId), [cardId]));

  useEffect(() => {
    if (!isPlaying) return;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') pausePlayer(cardId);
    });
    return () => subscription.remove();
  }, [cardId, isPlaying]);

  function loadSource(): void {
    setSource(null);
    fetchFileUrl(file).then(
      (url) => setSource({ url, startPositionSec: positionSec }),
      (error: unknown) => {
        releasePlayer(cardId);
        showErrorToast(error);
      },
    );
  }

  function play(): void {
    setHasRenewedLink(false);
    if (!isOwner) loadSource();
    usePlaybackStore.setState({ ownerId: cardId, isPlaying: true });
  }

  function seek(nextPositionSec: number): void {
    setPositionSec(nextPositionSec);
    playerRef.current?.seek(nextPositionSec);
  }

  function handleEnd(): void {
    releasePlayer(cardId);
    setPositionSec(0);
  }

  function handleError(): void {
    invalidateFileLink(file);
    if (hasRenewedLink) {
      releasePlayer(cardId);
      showToast(`This ${asset.kind} couldn’t be played. Try again.`);
    } else {
      setHasRenewedLink(true);
      loadSource();
    }
  }

  const pause = (): void => pausePlayer(cardId);
  return {
    isPlaying,
    isLoading: isPlaying && (!source || loadedDurationSec === undefined),
    positionSec,
    durationSec: loadedDurationSec ?? asset.durationSec ?? 0,
    playerProps:
      isOwner && source
        ? {
            ...source,
            ref: playerRef,
            isPlaying,
            onLoad: setLoadedDurationSec,
            onProgress: setPositionSec,
            onPause: pause,
            onEnd: handleEnd,
            onError: handleError,
          }
        : null,
    play,
    pause,
    seek,
  };
}
