import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 720;

/** True on a small phone, where decoration must leave room for text and controls. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
