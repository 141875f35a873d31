import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface ScrollOverflow {
  isOverflowing: boolean;
  /** Spread these on the scroll view. */
  measureProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>;
}

/** Reports whether the content of a vertical scroll view is taller than the view. */
export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    isOverflowing: Math.round(contentHeight) > Math.round(viewportHeight),
    measureProps: {
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
    },
  };
}
