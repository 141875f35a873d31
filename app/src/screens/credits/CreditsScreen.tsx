import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAppConfig, useUser } from '../../api/account';
import { useBillingAction } from '../../api/billing';
import { ListRow } from '../../components/ListRow';
import { PullToRefresh } from '../../components/PullToRefresh';
import { QuerySection } from '../../components/QuerySection';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionLabel } from '../../components/SectionLabel';
import { showErrorToast, showToast } from '../../components/toastStore';
import type { ScreenProps } from '../../navigation/routes';
import { layout } from '../../theme';
import { CostTable } from './CostTable';
import { PlanCard } from './PlanCard';

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactElement {
  const userQuery = useUser();
  const configQuery = useAppConfig();
  const restoration = useBillingAction((billing) => billing.restore());

  function restorePurchase(): void {
    restoration.mutate(undefined, {
      onSuccess: ({ plan }) =>
        showToast(plan === 'pro' ? 'Pro is active.' : 'This account has no Pro plan to restore.'),
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <Screen>
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={
          <PullToRefresh onRefresh={() => userQuery.refetch({ throwOnError: true })} />
        }
      >
        <ScreenTitle title="Credits & plan" />
        <QuerySection query={userQuery}>{(user) => <PlanCard user={user} />}</QuerySection>

        <SectionLabel>What things cost</SectionLabel>
        <QuerySection query={configQuery}>
          {({ creditCosts }) => <CostTable costs={creditCosts} />}
        </QuerySection>

        <ListRow
          title="Credit history"
          hasChevron
          hasDivider
          style={styles.firstAction}
          onPress={() => navigation.navigate('CreditHistory')}
        />
        <ListRow
          title="Restore purchase"
          disabled={restoration.isPending}
          onPress={restorePurchase}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.gutter, paddingBottom: 24 },
  firstAction: { marginTop: 12 },
});
