import type { LedgerEntry } from '@keel/core';
import type { ReactElement } from 'react';
import { useLedger } from '../../api/billing';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Text } from '../../components/Text';
import { formatInstantDate } from '../../formatting/dates';
import { describeLedgerEntry } from './describeLedgerEntry';

export function CreditHistoryScreen(): ReactElement {
  const ledgerQuery = useLedger();
  return (
    <Screen>
      <PagedList
        query={ledgerQuery}
        items={ledgerQuery.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <LedgerRow entry={item} />}
        ListHeaderComponent={<ScreenTitle title="Credit history" />}
        emptyState={
          <EmptyState
            icon="flash-outline"
            title="No activity yet"
            message="Credits you get and spend will be listed here."
          />
        }
      />
    </Screen>
  );
}

function LedgerRow({ entry }: { entry: LedgerEntry }): ReactElement {
  const isGain = entry.delta > 0;
  return (
    <ListRow
      title={describeLedgerEntry(entry)}
      subtitle={formatInstantDate(entry.createdAt)}
      hasDivider
      trailing={
        <Text weight="semibold" color={isGain ? 'success' : 'text'}>
          {`${isGain ? '+' : '−'}${Math.abs(entry.delta).toLocaleString('en-US')}`}
        </Text>
      }
    />
  );
}
