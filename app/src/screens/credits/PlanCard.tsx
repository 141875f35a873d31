import { PRO_CREDITS_PER_PERIOD, type User } from '@keel/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppConfig } from '../../api/account';
import { useBillingAction } from '../../api/billing';
import { getErrorMessage } from '../../api/errorMessages';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorText } from '../../components/ErrorText';
import { formatCredits } from '../../components/formatCredits';
import { Text } from '../../components/Text';
import { formatInstantDate } from '../../formatting/dates';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PurchaseOutcome } from '../../services/billing';
import { CHECKOUT_PLATFORM } from '../../services/hostedBilling';

const PRO_CREDITS = formatCredits(PRO_CREDITS_PER_PERIOD);

const OUTCOME_MESSAGES: Partial<Record<PurchaseOutcome, string>> = {
  refused: 'The payment didn’t go through. Your plan hasn’t changed.',
  timeout:
    'We haven’t had a confirmation, so your plan hasn’t changed. If you paid, tap Restore purchase in a few minutes.',
};

export function PlanCard({ user }: { user: User }): ReactElement {
  const isPro = user.plan === 'pro';
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.amount}>
          <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.balance}>
            {user.credits.toLocaleString('en-US')}
          </Text>
          <Text color="textSecondary">{user.credits === 1 ? 'credit' : 'credits'}</Text>
        </View>
        <Badge label={isPro ? 'Pro plan' : 'Free plan'} tone={isPro ? 'accent' : 'neutral'} />
      </View>
      <Text variant="small" color="textSecondary">
        {describePlan(user)}
      </Text>
      {isPro ? <ManageAction /> : <UpgradeAction />}
    </Card>
  );
}

function describePlan({ planRenewsAt, planCancelled }: User): string {
  if (!planRenewsAt) return `Pro adds ${PRO_CREDITS} each period. They don’t roll over.`;
  const date = formatInstantDate(planRenewsAt);
  return planCancelled
    ? `Pro ends on ${date}, and unused Pro credits end with it.`
    : `Renews on ${date} with ${PRO_CREDITS}. Unused Pro credits don’t roll over.`;
}

function UpgradeAction(): ReactElement {
  const isOnline = useIsOnline();
  const checkoutPlatforms = useAppConfig().data?.checkoutPlatforms;
  const {
    mutate,
    data: outcome,
    error,
    isPending,
  } = useBillingAction((billing) => billing.purchase('pro'));

  if (checkoutPlatforms && !checkoutPlatforms.includes(CHECKOUT_PLATFORM)) {
    return <Text variant="small">Pro can’t be bought on this device yet.</Text>;
  }
  return (
    <>
      <ErrorText message={error ? getErrorMessage(error) : outcome && OUTCOME_MESSAGES[outcome]} />
      <Button
        label="Upgrade to Pro"
        disabled={!isOnline}
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}

function ManageAction(): ReactElement {
  const isOnline = useIsOnline();
  const { mutate, error, isPending } = useBillingAction((billing) => billing.manage());
  return (
    <>
      <ErrorText message={error && getErrorMessage(error)} />
      <Button
        label="Manage plan"
        variant="outline"
        disabled={!isOnline}
        isLoading={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  balance: { fontSize: 44, lineHeight: 52 },
});
