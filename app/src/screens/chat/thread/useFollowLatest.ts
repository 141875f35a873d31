import type { FlashListProps } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** Distance from the end, in points, within which the list counts as being at the bottom. */
const BOTTOM_THRESHOLD = 24;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface FollowLatest {
  isFollowing: boolean;
  follow(): void;
  scrollProps: Pick<
    FlashListProps<unknown>,
    | 'onCommitLayoutEffect'
    | 'onScroll'
    | 'onScrollBeginDrag'
    | 'onScrollEndDrag'
    | 'onContentSizeChange'
    | 'onLayout'
  >;
}

/** Keeps a list at its end while it grows, until the user scrolls up. */
export function useFollowLatest(scrollToEnd: () => void): FollowLatest {
  const [isFollowing, setIsFollowing] = useState(true);
  // Layout events can arrive before the next render, so the handlers read a ref.
  const scrollRef = useRef({ isFollowing: true, isDragging: false, offset: 0, maxOffset: 0 });

  function updateFollowing(value: boolean): void {
    if (scrollRef.current.isFollowing === value) return;
    scrollRef.current.isFollowing = value;
    setIsFollowing(value);
  }

  function keepAtEnd(): void {
    if (scrollRef.current.isFollowing && !scrollRef.current.isDragging) scrollToEnd();
  }

  function handleScroll({ nativeEvent }: ScrollEvent): void {
    const offset = nativeEvent.contentOffset.y;
    const maxOffset = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const previous = { ...scrollRef.current };
    Object.assign(scrollRef.current, { offset, maxOffset });
    // A layout change can lower the offset too. Screen readers and mouse wheels scroll without a drag.
    const isUserScroll = previous.isDragging || maxOffset === previous.maxOffset;
    if (maxOffset - offset <= BOTTOM_THRESHOLD) updateFollowing(true);
    else if (isUserScroll && offset < previous.offset) updateFollowing(false);
  }

  return {
    isFollowing,
    follow() {
      updateFollowing(true);
      scrollToEnd();
    },
    scrollProps: {
      onScroll: handleScroll,
      onScrollBeginDrag() {
        scrollRef.current.isDragging = true;
      },
      onScrollEndDrag() {
        scrollRef.current.isDragging = false;
      },
      onContentSizeChange: keepAtEnd,
      onLayout: keepAtEnd,
      // Measuring new rows can shrink the content and restore its height within one frame.
      onCommitLayoutEffect: keepAtEnd,
    },
  };
}
