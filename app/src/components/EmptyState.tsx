import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme';
import { useIsShortWindow } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={[styles.container, isShortWindow && styles.shortContainer]}>
      <IconTile icon={icon} tone={tone} size={isShortWindow ? 52 : 72} />
      <Text role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {!!message && (
        <Text variant="small" color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="outline" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 48,
  },
  shortContainer: { paddingHorizontal: 12, paddingVertical: 12 },
  title: { marginTop: 4 },
  message: { maxWidth: 284 },
  action: { marginTop: 12, minWidth: 112 },
});
