import { hasErrorCode } from '@keel/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '../../../api/account';
import { getErrorMessage } from '../../../api/errorMessages';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';

interface RequestErrorNoticeProps {
  error: unknown;
  onDismiss: () => void;
}

export function RequestErrorNotice({ error, onDismiss }: RequestErrorNoticeProps): ReactElement {
  const navigation = useNavigation();
  const needsCredits = hasErrorCode(error, 'insufficient_credits');
  const isPro = useUser().data?.plan === 'pro';

  function openCredits(): void {
    onDismiss();
    navigation.navigate('Credits');
  }

  return (
    <Card tone={needsCredits ? 'accent' : 'danger'} style={styles.notice}>
      <Text role="alert" aria-live="polite" variant="small" style={styles.message}>
        {getErrorMessage(error)}
      </Text>
      {needsCredits && (
        <Button label={isPro ? 'See plan' : 'Upgrade'} size="small" onPress={openCredits} />
      )}
      <IconButton
        icon="close"
        label="Dismiss"
        size={18}
        color="textSecondary"
        onPress={onDismiss}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6, paddingRight: 4 },
  message: { flex: 1, paddingRight: 8 },
});
