import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type TextProps } from './Text';

interface ErrorTextProps extends Pick<TextProps, 'align' | 'style'> {
  message: string | null | undefined;
}

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorText({ message, ...props }: ErrorTextProps): ReactElement | null {
  // iOS has no live regions.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="small" color="danger" {...props}>
      {message}
    </Text>
  );
}
