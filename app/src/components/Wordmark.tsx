import type { ReactElement } from 'react';
import { typography } from '../theme';
import { Text } from './Text';

export function Wordmark({ size = typography.wordmark.fontSize }: { size?: number }): ReactElement {
  const scale = size / typography.wordmark.fontSize;
  const textStyle = {
    fontSize: size,
    lineHeight: typography.wordmark.lineHeight * scale,
    letterSpacing: typography.wordmark.letterSpacing * scale,
  };
  return (
    <Text
      role="img"
      aria-label="Keel"
      variant="wordmark"
      allowFontScaling={false}
      style={textStyle}
    >
      keel
      <Text variant="wordmark" allowFontScaling={false} color="accent" style={textStyle}>
        .
      </Text>
    </Text>
  );
}
