import { onlineManager } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../theme';
import { showErrorToast } from './toastStore';

interface PullToRefreshProps extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** Value for a list's `refreshControl`. It spins until `onRefresh` settles, and shows a rejection. */
export function PullToRefresh({ onRefresh, ...props }: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    // An offline query stays paused, so its promise would not settle.
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    await onRefresh().catch(showErrorToast);
    setIsRefreshing(false);
  }

  // On Android the scroll view passes itself as `children`, so the remaining props are forwarded.
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={() => void handleRefresh()}
      tintColor={colors.textMuted}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
