import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollViewProps } from 'react-native';

/** Distance from the end, in points, within which the list counts as being at the bottom. */
const BOTTOM_THRESHOLD = 24;

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface FollowLatest {
  isFollowing: boolean;
  follow(): void;
  scrollProps: Pick<
    ScrollViewProps,
    'onScroll' | 'onScrollBeginDrag' | 'onScrollEndDrag' | 'onContentSizeChange' | 'onLayout'
  >;
}

/** Keeps a list at its end while it grows, until the user scrolls up. */
export function useFollowLatest(scrollToEnd: () => void): FollowLatest {
  const [isFollowing, setIsFollowing] = useState(true);
  // Layout events can arrive before the next render, so the handlers read a ref.
  const scrollRef = useRef({ isFollowing: true, isDragging: false, offset: 0, contentHeight: 0 });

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
    const contentHeight = nativeEvent.contentSize.height;
    const distanceToEnd = contentHeight - nativeEvent.layoutMeasurement.height - offset;
    // Shrinking content also lowers the offset, without any scrolling by the user.
    const hasScrolledUp =
      offset < scrollRef.current.offset && contentHeight >= scrollRef.current.contentHeight;
    scrollRef.current.offset = offset;
    scrollRef.current.contentHeight = contentHeight;
    if (distanceToEnd <= BOTTOM_THRESHOLD) updateFollowing(true);
    else if (hasScrolledUp) updateFollowing(false);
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
    },
  };
}
