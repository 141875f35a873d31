import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout } from '../theme';
import { Screen } from './Screen';

/** Stands in for the screen of a record that is loading, failed to load or does not exist. */
export function PlaceholderScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: layout.gutter } });
