import { deletionEndpoints, hasRenewingSubscription } from '@keel/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUser } from '../../api/account';
import { useBillingAction } from '../../api/billing';
import { callApi } from '../../api/client';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormScreen } from '../../components/FormScreen';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toastStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { ScreenProps } from '../../navigation/routes';
import { signOut } from '../../session/session';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const isOnline = useIsOnline();
  const { data: user, refetch: refetchUser } = useUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => callApi(deletionEndpoints.deleteAccount, {}),
    async onSuccess() {
      await signOut();
      showToast('Your account has been deleted.');
    },
    onError: () => void refetchUser(),
  });
  const isSubscriptionRenewing = user !== undefined && hasRenewingSubscription(user);

  return (
    <FormScreen
      title="Delete account"
      subtitle="This can’t be undone. You’ll be signed out on every device."
      footer={
        <>
          <Button
            label="Export my data first"
            variant="outline"
            onPress={() => navigation.navigate('DataExport')}
          />
          <Button
            label="Delete my account"
            variant="danger"
            disabled={!isOnline || isSubscriptionRenewing}
            onPress={() => setIsConfirming(true)}
          />
        </>
      }
    >
      {isSubscriptionRenewing && <CancelPlanCard />}
      <View>
        <SectionLabel style={styles.label}>What gets deleted</SectionLabel>
        <ListRow icon="chatbubble-outline" title="Every chat, file and creation" />
        <ListRow icon="flag-outline" title="Your goals and tasks" />
        <ListRow icon="bulb-outline" title="Everything Keel remembers" />
        <ListRow icon="flash-outline" title="The credits you have left" />
      </View>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Delete your account?"
        message={`Everything in ${user?.email ?? 'your account'} will be deleted for good.`}
        confirmLabel="Delete forever"
        isDestructive
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
      />
    </FormScreen>
  );
}

function CancelPlanCard(): ReactElement {
  const { mutate, isPending } = useBillingAction((billing) => billing.manage());
  return (
    <Card tone="accent" style={styles.card}>
      <Text weight="medium">Cancel Pro first</Text>
      <Text variant="small" color="textSecondary" style={styles.message}>
        Your plan is set to renew. Cancel it so that you aren’t billed again, then come back here.
      </Text>
      <Button
        label="Manage plan"
        isLoading={isPending}
        onPress={() => mutate(undefined, { onError: (error) => showErrorToast(error) })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  message: { marginBottom: 4 },
  label: { paddingTop: 0 },
});
