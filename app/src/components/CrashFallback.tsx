import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { EmptyState } from './EmptyState';

export function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="Keel ran into a problem. Your chats and goals are safe."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
