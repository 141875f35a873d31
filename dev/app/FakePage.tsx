import type { PropsWithChildren, ReactElement } from 'react';
import { Button, Modal, StyleSheet, Text, View } from 'react-native';

interface FakePageProps extends PropsWithChildren {
  title: string;
  onCancel: () => void;
}

/** Stands in for a third party's page in the system browser. */
export function FakePage({ title, onCancel, children }: FakePageProps): ReactElement {
  return (
    <Modal onRequestClose={onCancel}>
      <View style={styles.page}>
        <Text style={styles.title}>{title}</Text>
        {children}
        <Button title="Cancel" onPress={onCancel} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, gap: 16, padding: 24, paddingTop: 96, backgroundColor: 'white' },
  title: { fontSize: 22, fontWeight: 'bold', color: 'black' },
});
