import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toastStore';
import { showPermissionPrompt } from '../../reminders/reminderPermission';
import { getServices } from '../../services/services';

const CONTENT_BY_PERMISSION = {
  undetermined: {
    icon: 'notifications-outline',
    title: 'Turn on notifications',
    message: 'Keel needs your permission before it can remind you.',
    actionLabel: 'Allow notifications',
    runAction: showPermissionPrompt,
  },
  denied: {
    icon: 'notifications-off-outline',
    title: 'Notifications are off',
    message:
      'No reminder will arrive until you allow notifications for Keel in your phone’s settings.',
    actionLabel: 'Open phone settings',
    runAction: () => getServices().notifications.openSystemSettings(),
  },
} as const;

export function PermissionCard({
  permission,
}: {
  permission: 'undetermined' | 'denied';
}): ReactElement {
  const { icon, title, message, actionLabel, runAction } = CONTENT_BY_PERMISSION[permission];
  return (
    <Card tone="accent" style={styles.card}>
      <View style={styles.header}>
        <Icon name={icon} size={20} color="accentText" />
        <Text weight="medium" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="small" color="textSecondary" style={styles.message}>
        {message}
      </Text>
      <Button label={actionLabel} onPress={() => void runAction().catch(showErrorToast)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, marginTop: 4, marginBottom: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  message: { marginBottom: 4 },
});
