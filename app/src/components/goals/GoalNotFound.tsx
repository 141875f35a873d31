import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import { NotFoundState } from '../NotFoundState';
import { Screen } from '../Screen';
import { SyncedEmptyState } from './SyncedEmptyState';

/** The screen of a goal that is deleted, or not yet synced to this phone. */
export function GoalNotFound(): ReactElement {
  return (
    <Screen>
      <View style={styles.content}>
        <SyncedEmptyState skeletonVariant="card">
          <NotFoundState icon="flag-outline" title="This goal is gone" />
        </SyncedEmptyState>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingHorizontal: layout.gutter } });
