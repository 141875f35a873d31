import { act, renderHook } from '@testing-library/react-native';
import { useFollowLatest } from './useFollowLatest';

const VIEWPORT_HEIGHT = 500;

/** Renders the hook for a list of 2,000 points that is scrolled to its end. */
function renderAtEnd() {
  const scrollToEnd = jest.fn();
  const { result } = renderHook(() => useFollowLatest(scrollToEnd));
  function scrollTo(offset: number, contentHeight = 2_000) {
    const nativeEvent = {
      contentOffset: { y: offset },
      contentSize: { height: contentHeight },
      layoutMeasurement: { height: VIEWPORT_HEIGHT },
    };
    act(() => result.current.scrollProps.onScroll({ nativeEvent } as never));
  }
  const growContent = () => result.current.scrollProps.onContentSizeChange(390, 2_100);
  scrollTo(1_500);
  return { result, scrollToEnd, scrollTo, growContent };
}

it('scrolls to the end when the content grows', () => {
  const { scrollToEnd, growContent } = renderAtEnd();

  growContent();

  expect(scrollToEnd).toHaveBeenCalledTimes(1);
});

it('holds the position after the user scrolls up', () => {
  const { scrollToEnd, scrollTo, growContent } = renderAtEnd();

  scrollTo(1_400);
  growContent();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

it('holds the position during a drag', () => {
  const { result, scrollToEnd, growContent } = renderAtEnd();

  result.current.scrollProps.onScrollBeginDrag({} as never);
  growContent();

  expect(scrollToEnd).not.toHaveBeenCalled();
});

it('follows again once the user is back at the end', () => {
  const { result, scrollTo } = renderAtEnd();
  scrollTo(1_000);

  scrollTo(1_500);

  expect(result.current.isFollowing).toBe(true);
});

it('keeps following when shrinking content lowers the offset', () => {
  const { result, scrollTo } = renderAtEnd();

  scrollTo(900, 1_600);

  expect(result.current.isFollowing).toBe(true);
});

it('stops following on an upward drag while the content grows', () => {
  const { result, scrollTo } = renderAtEnd();
  result.current.scrollProps.onScrollBeginDrag({} as never);

  scrollTo(1_400, 2_100);

  expect(result.current.isFollowing).toBe(false);
});
