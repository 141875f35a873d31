import type { ExportJob } from '@keel/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { formatInstantDate } from '../../formatting/dates';
import type { Tone } from '../../theme';

interface StatusContent {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

const EMAIL_MESSAGES: Record<ExportJob['emailStatus'], string> = {
  pending: 'We’re emailing you the link.',
  sent: 'We emailed you the link.',
  failed: 'We couldn’t email the link, but you can share the file from here.',
};

export function ExportStatusCard({ exportJob }: { exportJob: ExportJob }): ReactElement {
  const { icon, tone, title, message } = getStatusContent(exportJob);
  return (
    <Card aria-live="polite" style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text weight="medium">{title}</Text>
        <Text variant="small" color="textSecondary">
          {message}
        </Text>
      </View>
    </Card>
  );
}

function getStatusContent({ status, emailStatus, expiresAt }: ExportJob): StatusContent {
  switch (status) {
    case 'queued':
      return {
        icon: 'hourglass-outline',
        tone: 'accent',
        title: 'Preparing your export',
        message: 'It takes up to 15 minutes. You can leave this screen.',
      };
    case 'ready':
      return {
        icon: 'checkmark-circle-outline',
        tone: 'success',
        title: 'Your export is ready',
        message: `${EMAIL_MESSAGES[emailStatus]} It’s available until ${formatInstantDate(expiresAt)}.`,
      };
    case 'failed':
      return {
        icon: 'alert-circle-outline',
        tone: 'danger',
        title: 'The export didn’t finish',
        message: 'Nothing was lost. Try again.',
      };
  }
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12 },
  text: { flex: 1, gap: 2 },
});
