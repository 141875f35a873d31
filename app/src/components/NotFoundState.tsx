import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface NotFoundStateProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** The content of a screen whose record no longer exists. */
export function NotFoundState({
  message = 'It was deleted, here or on another device.',
  ...props
}: NotFoundStateProps): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      tone="neutral"
      message={message}
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );
}
