import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { SyncedEmptyState } from './SyncedEmptyState';

/** The screen of a goal that is deleted, or not yet synced to this phone. */
export function GoalNotFound(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen>
      <View style={styles.content}>
        <SyncedEmptyState skeletonVariant="card">
          <EmptyState
            icon="flag-outline"
            tone="neutral"
            title="This goal is gone"
            message="It was deleted, here or on another device."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        </SyncedEmptyState>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, paddingHorizontal: layout.gutter } });
